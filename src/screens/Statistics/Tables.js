import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Section } from '@/components/ui/Card';
import { PagedCard } from '@/components/ui/PagedCard';
import { LinkRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { useDisplay } from '@/hooks/useDisplay';
import { formatRecipe } from '@/redux/model/display/format';
import { formatMean, tableWords } from '@/redux/model/display/statisticsText';
import { FIELD } from '@/redux/model/records/fields';
import { countOf } from '@/redux/model/values/countOf';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Statistics, TableRow } from '@/redux/model/display/statistics' */
/** @import { TableName } from '@/redux/model/display/statisticsText' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

const SHOWN_AT_FIRST = 10;

/** @param {{ tables: Statistics['tables'], onOpen: (filter: Partial<HistoryFilter>) => void }} props */
export function Tables({ tables, onOpen }) {
  const display = useDisplay();
  const [name, setName] = useState(/** @type {TableName} */ ('bean'));
  const words = tableWords();
  const options = Object.entries(words).map(([value, { title }]) => ({
    value: /** @type {TableName} */ (value),
    label: title,
  }));

  /** @param {TableRow['means']} means */
  const describeMeans = ({ doseG, yieldG, timeS, ratio, overall }) =>
    joinFacts(
      formatRecipe({ doseG, yieldG, timeS }, display),
      formatMean(FIELD.ratio, ratio, display),
      overall !== null && t`${{ value: formatMean(FIELD.overall, overall, display) }} of 5`,
    );
  return (
    <Section title={t`Counts and means`}>
      <Segments label={t`Table by`} options={options} value={name} onChange={setName} />
      <PagedCard
        key={name}
        items={tables[name]}
        shownAtFirst={SHOWN_AT_FIRST}
        renderRow={(row) => (
          <LinkRow
            key={row.key}
            title={row.name ?? words[name].blank}
            detail={`${countOf(row.count, 'shots')}\n${describeMeans(row.means)}`}
            onPress={() => onOpen(row.filter)}
          />
        )}
      />
    </Section>
  );
}
