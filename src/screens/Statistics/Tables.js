import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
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

const ROWS_AT_A_TIME = 10;

/** @param {{ tables: Statistics['tables'], onOpen: (filter: Partial<HistoryFilter>) => void }} props */
export function Tables({ tables, onOpen }) {
  const display = useDisplay();
  const [{ name, shown }, setView] = useState({ name: /** @type {TableName} */ ('bean'), shown: ROWS_AT_A_TIME });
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
      <Segments
        label={t`Table by`}
        options={options}
        value={name}
        onChange={(chosen) => setView({ name: chosen, shown: ROWS_AT_A_TIME })}
      />
      <Card>
        {tables[name].slice(0, shown).map((row) => (
          <LinkRow
            key={row.key}
            title={row.name ?? words[name].blank}
            detail={`${countOf(row.count, 'shots')}\n${describeMeans(row.means)}`}
            onPress={() => onOpen(row.filter)}
          />
        ))}
      </Card>
      {tables[name].length > shown && (
        <Button
          kind="plain"
          label={t`Show more`}
          onPress={() => setView({ name, shown: shown + 5 * ROWS_AT_A_TIME })}
        />
      )}
    </Section>
  );
}
