import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { JobStatus } from '@/components/ui/JobStatus';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { changesApi } from '@/redux/changes/changesApi';
import { useLibraryQuery, useUsageQuery } from '@/redux/library/libraryApi';
import { describeMerge } from '@/redux/model/display/changeText';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { formatRecipe } from '@/redux/model/display/format';
import { bagNameOf } from '@/redux/model/display/itemText';
import { joinFacts } from '@/redux/model/values/text';
import { useBestQuery } from '@/redux/shots/shotsApi';

/** @import { LibraryKind, Records } from '@/redux/model/records/records' */

/**
 * Merges an item into another of its kind, after saying what that changes.
 * @param {{ kind: LibraryKind, source: Records[LibraryKind], onMerged: () => void, onDismiss: () => void }} props
 */
export function MergeSheet({ kind, source, onMerged, onDismiss }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const { run, isBusy, error } = useAction('inline');
  const library = useLibraryQuery().data;
  const shots = useUsageQuery(kind).currentData?.[source.id]?.shots ?? 0;
  const [targetId, setTargetId] = useState('');
  const [chosenBestId, setBestId] = useState('');
  const items = library?.[kind] ?? [];
  const target = items.find(({ id }) => id === targetId);

  const hasBests = { skip: kind !== 'beans' || !target };
  const queries = [useBestQuery(targetId, hasBests), useBestQuery(source.id, hasBests)];
  const bests = queries.flatMap(({ currentData }) => currentData ?? []);
  const bestId = bests.find(({ id }) => id === chosenBestId)?.id;
  const isSettled = target && queries.every(({ isFetching }) => !isFetching) && (bests.length < 2 || bestId);

  const merge = () =>
    run(() =>
      dispatch(changesApi.endpoints.mergeItems.initiate({ kind, sourceId: source.id, targetId, bestId }))
        .unwrap()
        .then(onMerged),
    );
  const footer = (
    <>
      <JobStatus error={error && t`Nothing was changed. ${{ cause: error }}`} />
      <Button kind="main" label={t`Confirm`} disabled={!isSettled} busy={isBusy} onPress={merge} />
    </>
  );
  return (
    <Sheet title={t`Merge into…`} onDismiss={onDismiss} footer={footer}>
      <ItemPicker
        offersArchived
        kind={kind}
        items={items}
        exceptId={source.id}
        placeholder={t`Choose`}
        value={targetId}
        onChange={setTargetId}
      />
      {target && <Notice text={describeMerge(kind, source, target, shots, display)} />}
      {bests.length > 1 && (
        <View role="radiogroup" aria-label={t`Which shot stays the personal best?`} style={layout.tight}>
          <Text variant="strong">{t`Which shot stays the personal best?`}</Text>
          <Card>
            {bests.map((best) => (
              <OptionRow
                key={best.id}
                title={formatRecipe(best, display)}
                detail={joinFacts(formatPulledAt(best, display), bagNameOf(best, display))}
                checked={best.id === bestId}
                onPress={() => setBestId(best.id)}
              />
            ))}
          </Card>
        </View>
      )}
    </Sheet>
  );
}
