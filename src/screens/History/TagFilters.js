import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { TagPicker } from '@/components/fields/TagPicker';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { describeTagFilter } from '@/redux/model/display/filterText';
import { withTagFilter } from '@/redux/model/records/historyFilter';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Tag } from '@/redux/model/records/records' */

/**
 * The filter's choices about tags. Each choice adds a chip, and a shot has to meet them all.
 * @param {{ filter: HistoryFilter, tags: Tag[], onChange: (changes: Partial<HistoryFilter>) => void }} props
 */
export function TagFilters({ filter, tags, onChange }) {
  if (tags.length === 0) return null;
  const chosen = describeTagFilter(filter, tags);
  return (
    <View>
      <Columns least={130} gap={10}>
        {[true, false].map((isWith) => (
          <TagPicker
            key={String(isWith)}
            label={isWith ? t`With tag` : t`Without tag`}
            placeholder={t`Choose`}
            tags={tags}
            onChange={(id) => onChange(withTagFilter(filter, id, isWith))}
          />
        ))}
      </Columns>
      {chosen.length > 0 && (
        <ChipRow label={t`Tags`} style={{ marginTop: 4 }}>
          {chosen.map(({ key, label, removal }) => (
            <Chip key={key} icon="close" label={label} name={t`Remove ${label}`} onPress={() => onChange(removal)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
