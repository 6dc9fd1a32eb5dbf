import { View } from 'react-native';

import { Button } from '../../components/Button';
import { openShotEditor } from '../../components/routes';
import { Text } from '../../components/Text';
import { ShotLabel } from './ShotLabel';

/** @import { Shot } from '../../redux/model/records' */

/**
 * Stands in until a new bag has a shot of its own.
 * @param {{ last: Shot, best: Shot | null, beanId: string, display: import('../../redux/model/format').ScreenDisplay }} props
 */
export function PreviousBag({ last, best, beanId, display }) {
  const shots = [{ name: 'last shot', shot: last }, ...(best ? [{ name: 'marked best', shot: best }] : [])];
  return (
    <>
      <Text tone="muted">This bag has no shots yet.</Text>
      {shots.map(({ name, shot }) => (
        <View key={name} style={{ gap: 6 }}>
          <ShotLabel title={`Previous bag: ${name}`} shot={shot} display={display} />
          <Button
            icon="content-copy"
            label="Duplicate into this bag"
            name={`Duplicate into this bag: ${name}`}
            onPress={() => openShotEditor({ copy: shot.id, bean: beanId })}
          />
        </View>
      ))}
    </>
  );
}
