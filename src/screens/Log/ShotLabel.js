import { ShotFigures } from '@/components/shots/ShotFigures';
import { Tappable } from '@/components/ui/Tappable';
import { openShot } from '@/hooks/routes';

/** @param {Parameters<typeof ShotFigures>[0]} props */
export const ShotLabel = (props) => (
  <Tappable onPress={() => openShot(props.shot)}>
    <ShotFigures showsNote {...props} />
  </Tappable>
);
