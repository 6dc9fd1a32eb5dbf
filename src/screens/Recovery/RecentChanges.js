import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { useMeaning } from '@/components/ui/lastTap';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { useChangesQuery } from '@/redux/changes/changesApi';
import { undo } from '@/redux/changes/undoSlice';
import { describeChange } from '@/redux/model/display/changeText';
import { formatInstant, formatPulledAt } from '@/redux/model/display/dateText';
import { formatWeights } from '@/redux/model/display/format';
import { joinFacts } from '@/redux/model/values/text';

const SHOWN_AT_FIRST = 3;

/** Deletions and changes of many records, each with its Undo. */
export function RecentChanges() {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const { run, isBusy } = useAction();
  const [showsAll, setShowsAll] = useState(false);
  const { data: changes, error } = useChangesQuery();
  // After an Undo, the next change's button moves under the finger.
  useMeaning(changes?.length);
  if (!changes?.length || error) return null;
  const more = !showsAll && changes.length > SHOWN_AT_FIRST && (
    <Button kind="plain" label={t`Show all ${{ count: changes.length }}`} onPress={() => setShowsAll(true)} />
  );
  return (
    <Section title={t`Recent changes`} action={more}>
      <Card>
        {changes.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(({ id, createdAt, summary }) => {
          const change = describeChange(summary);
          const shot = summary.did === 'delete' && summary.shot;
          return (
            <View key={id} style={[layout.row, { paddingLeft: 14, paddingVertical: 6 }]}>
              <View accessible style={layout.fill}>
                <Text variant="strong">{change}</Text>
                {shot && (
                  <Text variant="cell">
                    {joinFacts(shot.beanName, formatPulledAt(shot, display), formatWeights(shot, display))}
                  </Text>
                )}
                <Footnote text={formatInstant(createdAt, display)} />
              </View>
              <Button
                kind="plain"
                label={t`Undo`}
                name={t`Undo: ${change}`}
                disabled={isBusy}
                onPress={() => run(() => dispatch(undo(id)))}
              />
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
