import { useLocalSearchParams } from 'expo-router';

import { ChooseShot } from './ChooseShot';
import { Comparison } from './Comparison';

/**
 * Lists the shots to compare with or, once `other` is chosen, shows the comparison. Each is opened as a screen of its
 * own, so going back finds the list where it was.
 */
export default function CompareScreen() {
  const { shot: id = '', other } = /** @type {{ shot?: string, other?: string }} */ (useLocalSearchParams());
  return other ? <Comparison id={id} otherId={other} /> : <ChooseShot id={id} />;
}
