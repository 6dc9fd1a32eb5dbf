import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';

/**
 * A component whose code loads when it is first shown. React.lazy would hold it back for up to
 * 300 ms after it has loaded.
 * @template {object} Props
 * @param {() => Promise<{ default: import('react').ComponentType<Props> }>} load
 */
export function lazy(load) {
  /** @type {Awaited<ReturnType<typeof load>> | undefined} */
  let cached;

  /** @param {Props} props */
  return function Lazy(props) {
    const [loaded, setLoaded] = useState(cached);
    const [hasFailed, setFailed] = useState(false);
    useEffect(() => {
      if (loaded || hasFailed) return;
      load().then(
        (module) => {
          cached = module;
          setLoaded(module);
        },
        () => setFailed(true),
      );
    }, [loaded, hasFailed]);

    if (loaded) return <loaded.default {...props} />;
    const retry = <Button kind="plain" label={t`Try again`} onPress={() => setFailed(false)} />;
    return hasFailed ? <Notice isError text={t`This part of the app could not be loaded.`} action={retry} /> : null;
  };
}
