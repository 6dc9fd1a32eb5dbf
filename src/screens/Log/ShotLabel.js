import { openShot } from '../../components/routes';
import { ShotFigures } from '../../components/ShotFigures';
import { Tappable } from '../../components/Tappable';

/** @param {Parameters<typeof ShotFigures>[0]} props */
export const ShotLabel = (props) => (
  <Tappable onPress={() => openShot(props.shot)}>
    <ShotFigures {...props} />
  </Tappable>
);
