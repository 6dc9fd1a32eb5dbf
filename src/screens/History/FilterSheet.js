import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DateField } from '../../components/DateField';
import { FieldFrame } from '../../components/FieldFrame';
import { ItemPicker } from '../../components/ItemPicker';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { RatingField } from '../../components/RatingField';
import { SwitchRow } from '../../components/Rows';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { DATE_PRESETS, daysUpTo, filterError, NO_FILTER } from '../../redux/model/historyFilter';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '../../redux/model/records';
import { today } from '../../redux/model/time';

/** @import { HistoryFilter } from '../../redux/model/historyFilter' */

/**
 * @param {object} props
 * @param {HistoryFilter} props.filter
 * @param {import('../../redux/model/records').Library} props.library
 * @param {(filter: Partial<HistoryFilter>) => void} props.onApply
 * @param {() => void} props.onDismiss
 */
export function FilterSheet({ filter: applied, library, onApply, onDismiss }) {
  const [filter, setFilter] = useState(applied);
  const change = (/** @type {Partial<HistoryFilter>} */ changes) => setFilter((before) => ({ ...before, ...changes }));
  // The search has its own field, and may have changed since the sheet opened.
  const { search, ...choices } = filter;
  const error = filterError(filter);
  const preset = DATE_PRESETS.find(
    ({ value }) => filter.toDay === today() && filter.fromDay === daysUpTo(value, today()).fromDay,
  )?.value;

  /** @param {import('../../redux/model/records').LibraryKind} kind */
  function pickerOf(kind) {
    const key = REFERENCE_KEYS[kind];
    return (
      <ItemPicker
        key={kind}
        offersArchived
        kind={kind}
        placeholder="Any"
        items={library[kind]}
        value={filter[key]}
        onChange={(id) => change({ [key]: id })}
        onClear={() => change({ [key]: null })}
      />
    );
  }

  const footer = (
    <>
      {error && <Notice isError text={error} />}
      <Columns least={70} gap={8}>
        <Button grows label="Clear" onPress={() => onApply(NO_FILTER)} />
        <Button kind="main" label="Apply" onPress={() => error || onApply(choices)} />
      </Columns>
    </>
  );
  return (
    <Sheet title="Filter" onDismiss={onDismiss} footer={footer}>
      {pickerOf('beans')}
      <Columns least={EQUIPMENT_KINDS.some((kind) => filter[REFERENCE_KEYS[kind]]) ? 250 : 100} gap={10}>
        {EQUIPMENT_KINDS.map(pickerOf)}
      </Columns>
      <FieldFrame label="Dates">
        <View style={layout.stack}>
          <Segments
            label="Dates"
            options={DATE_PRESETS}
            value={preset ?? null}
            onChange={(days) => change(days === preset ? { fromDay: null, toDay: null } : daysUpTo(days, today()))}
          />
          <Columns least={filter.fromDay || filter.toDay ? 200 : 160} gap={10}>
            <DateField
              optional
              label="First date"
              value={filter.fromDay ?? ''}
              onChange={(day) => change({ fromDay: day || null })}
            />
            <DateField
              optional
              label="Last date"
              value={filter.toDay ?? ''}
              onChange={(day) => change({ toDay: day || null })}
            />
          </Columns>
        </View>
      </FieldFrame>
      <FieldFrame label="Overall rating">
        <Card>
          <RatingField
            label="Minimum"
            name="Minimum overall"
            value={filter.minRating}
            onChange={(minRating) => change({ minRating, unrated: false })}
          />
          <RatingField
            label="Maximum"
            name="Maximum overall"
            value={filter.maxRating}
            onChange={(maxRating) => change({ maxRating, unrated: false })}
          />
          <SwitchRow
            title="Unrated"
            value={filter.unrated}
            onChange={(unrated) => change({ unrated, minRating: null, maxRating: null })}
          />
          <SwitchRow
            title="Personal bests only"
            value={filter.bestOnly}
            onChange={(bestOnly) => change({ bestOnly })}
          />
        </Card>
      </FieldFrame>
    </Sheet>
  );
}
