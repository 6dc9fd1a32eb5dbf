import { useLocalSearchParams } from 'expo-router';

import { ChooseShot } from './ChooseShot';
import { Comparison } from './Comparison';

/** The list of shots, and with `other` the comparison. That is a screen of its own, so the list keeps its place behind it. */
export default function CompareScreen() {
  const { shot: id = '', other } = /** @type {{ shot?: string, other?: string }} */ (useLocalSearchParams());
  return other ? <Comparison id={id} otherId={other} /> : <ChooseShot id={id} />;
}
