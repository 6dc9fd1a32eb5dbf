import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/fields/DateField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { ItemPicker } from '@/components/fields/ItemPicker';
import { RatingField } from '@/components/fields/RatingField';
import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useStore';
import { readHistoryAhead } from '@/redux/history/historyApi';
import { datePresets, filterError, NO_FILTER } from '@/redux/model/records/historyFilter';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { today } from '@/redux/model/values/time';
import { BeanFilters } from './BeanFilters';
import { TagFilters } from './TagFilters';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/**
 * @param {object} props
 * @param {HistoryFilter} props.filter
 * @param {import('@/redux/model/records/records').Library} props.library
 * @param {(filter: Partial<HistoryFilter>) => void} props.onApply
 * @param {() => void} props.onDismiss
 */
export function FilterSheet({ filter: applied, library, onApply, onDismiss }) {
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState(applied);
  const change = (/** @type {Partial<HistoryFilter>} */ changes) => setFilter((before) => ({ ...before, ...changes }));
  // The search has its own field, and may have changed since the sheet opened.
  const { search, ...choices } = filter;
  const error = filterError(filter);
  const presets = datePresets(today());
  // Two presets can begin on one day, as on the first of a month.
  const [tapped, setTapped] = useState('');
  const fitting = presets.filter(({ fromDay }) => filter.toDay === null && filter.fromDay === fromDay);
  const preset = fitting.find(({ label }) => label === tapped) ?? fitting[0];

  /**
   * A tag can be on most shots of a large log, so their reading starts before the tap on Apply.
   * @param {Partial<HistoryFilter>} changes
   */
  function chooseTags(changes) {
    change(changes);
    if (!error) dispatch(readHistoryAhead({ ...choices, ...changes }));
  }

  /** @param {string} label */
  function choosePreset(label) {
    setTapped(label);
    change({
      fromDay: label === preset?.label ? null : presets.find((each) => each.label === label)?.fromDay,
      toDay: null,
    });
  }

  /** @param {import('@/redux/model/records/records').LibraryKind} kind */
  function pickerOf(kind) {
    const key = REFERENCE_KEYS[kind];
    return (
      <ItemPicker
        key={kind}
        offersArchived
        kind={kind}
        placeholder={t`Any`}
        items={library[kind]}
        value={filter[key]}
        onChange={(id) => change({ [key]: id, ...(kind === 'grinders' && { noGrinder: false }) })}
        onClear={() => change({ [key]: null })}
      />
    );
  }

  const footer = (
    <>
      {error && <Notice isError text={error} />}
      <Columns least={70} gap={8}>
        <Button grows label={t`Clear`} onPress={() => onApply(NO_FILTER)} />
        <Button kind="main" label={t`Apply`} onPress={() => error || onApply(choices)} />
      </Columns>
    </>
  );
  return (
    <Sheet title={t`Filter`} onDismiss={onDismiss} footer={footer}>
      {pickerOf('beans')}
      <BeanFilters filter={filter} beans={library.beans} onChange={change} />
      <Columns least={EQUIPMENT_KINDS.some((kind) => filter[REFERENCE_KEYS[kind]]) ? 250 : 100} gap={10}>
        {EQUIPMENT_KINDS.map(pickerOf)}
      </Columns>
      <TagFilters filter={filter} tags={library.tags} onChange={chooseTags} />
      <FieldFrame label={t`Dates`}>
        <View style={layout.stack}>
          <Segments
            label={t`Dates`}
            options={presets.map(({ label }) => ({ label, value: label }))}
            value={preset?.label ?? null}
            onChange={choosePreset}
          />
          <Columns least={filter.fromDay || filter.toDay ? 200 : 160} gap={10}>
            <DateField
              optional
              label={t`First date`}
              value={filter.fromDay ?? ''}
              onChange={(day) => change({ fromDay: day || null })}
            />
            <DateField
              optional
              label={t`Last date`}
              value={filter.toDay ?? ''}
              onChange={(day) => change({ toDay: day || null })}
            />
          </Columns>
        </View>
      </FieldFrame>
      <FieldFrame label={t`Overall rating`}>
        <Card>
          <RatingField
            label={t`Minimum`}
            name={t`Minimum overall`}
            value={filter.minRating}
            onChange={(minRating) => change({ minRating, unrated: false })}
          />
          <RatingField
            label={t`Maximum`}
            name={t`Maximum overall`}
            value={filter.maxRating}
            onChange={(maxRating) => change({ maxRating, unrated: false })}
          />
          <SwitchRow
            title={t`Unrated`}
            value={filter.unrated}
            onChange={(unrated) => change({ unrated, minRating: null, maxRating: null })}
          />
          <SwitchRow
            title={t`Personal bests only`}
            value={filter.bestOnly}
            onChange={(bestOnly) => change({ bestOnly })}
          />
        </Card>
      </FieldFrame>
    </Sheet>
  );
}
