import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 80;

/**
 * The text of a search field, which reaches `onSearch` at once. When keys follow each other quickly, as when one is
 * held, it waits for a pause.
 * @param {string} search The search that is applied now.
 * @param {(text: string) => void} onSearch
 */
export function useSearchText(search, onSearch) {
  const [typed, setTyped] = useState(/** @type {string | null} */ (null));
  const [submit] = useState(() =>
    debounce(
      (/** @type {string} */ text) => {
        onSearch(text);
        setTyped(null);
      },
      PAUSE_MS,
      { leading: true },
    ),
  );
  useEffect(() => submit.cancel, [submit]);

  return {
    value: typed ?? search,
    onChange(/** @type {string} */ text) {
      setTyped(text);
      submit(text);
      if (text === '') submit.flush();
    },
  };
}
