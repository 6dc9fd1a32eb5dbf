import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { openShotEditor } from '@/hooks/routes';
import { ShotLabel } from './ShotLabel';

/** @import { NamedShot } from '@/redux/model/records/records' */

/**
 * The previous bag's last and best shots, shown until a new bag has a shot of its own.
 * @param {{ last: NamedShot, best: NamedShot | null, beanId: string, display: import('@/redux/model/display/format').ScreenDisplay }} props
 */
export function PreviousBag({ last, best, beanId, display }) {
  const shots = [
    ...(best?.id === last.id
      ? []
      : [{ title: t`Previous bag: last shot`, name: t`Duplicate into this bag: last shot`, shot: last }]),
    ...(best
      ? [{ title: t`Previous bag: personal best`, name: t`Duplicate into this bag: personal best`, shot: best }]
      : []),
  ];
  return (
    <>
      <Text tone="muted">{t`This bag has no shots yet.`}</Text>
      {shots.map(({ title, name, shot }) => (
        <View key={name} style={{ gap: 6 }}>
          <ShotLabel title={title} shot={shot} display={display} />
          <Button
            icon="content-copy"
            label={t`Duplicate into this bag`}
            name={name}
            onPress={() => openShotEditor({ copy: shot.id, bean: beanId })}
          />
        </View>
      ))}
    </>
  );
}
