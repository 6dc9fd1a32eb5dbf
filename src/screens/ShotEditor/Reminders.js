import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { FoldedText } from '@/components/ui/FoldedText';
import { Footnote } from '@/components/ui/Footnote';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Library, Shot } from '@/redux/model/records/records' */

/**
 * The last shot's note, and the equipment that this one will be saved with.
 * @param {{ shot: Shot, last: Shot | null, library: Library }} props
 */
export function Reminders({ shot, last, library }) {
  const names = EQUIPMENT_KINDS.map((kind) => library[kind].find(({ id }) => id === shot[REFERENCE_KEYS[kind]])?.name);
  const equipment = joinFacts(...names);
  if (!last?.notes && !equipment) return null;
  return (
    <View style={layout.tight}>
      {last?.notes ? <FoldedText variant="cell" text={t`Last note: ${{ note: last.notes }}`} /> : null}
      <Footnote text={equipment && t`Equipment: ${equipment}`} />
    </View>
  );
}
