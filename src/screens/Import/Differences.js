import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { List } from '@/components/ui/List';
import { Overlay } from '@/components/ui/Overlay';
import { LinkRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { ChoiceOfVersion } from './ChoiceOfVersion';
import { DifferenceCard } from './DifferenceCard';
import { Lines } from './Remarks';

/** @import { Difference } from '@/redux/model/readers/plan/outcome' */
/** @import { CardContext } from './DifferenceCard' */

const SHOWN = 3;
const CELL = { paddingBottom: 8 };

/** @param {Difference} difference */
const keyOf = ({ entity, record, offer }) => offer?.id ?? `${entity} ${record.id}`;

/** @param {CardContext & { differences: Difference[] }} props */
function ChoiceForAll({ differences, answers, onAnswers }) {
  const offers = differences.flatMap(({ offer }) => offer ?? []);
  const label = plural(offers.length, { one: 'For # record', other: 'For all # records' });
  return (
    offers.length > 1 && (
      <View style={layout.tight}>
        <Footnote text={label} />
        <ChoiceOfVersion label={label} offers={offers} answers={answers} onAnswers={onAnswers} />
      </View>
    )
  );
}

/**
 * It lies over the preview, so that going back keeps the file and its answers.
 * @param {CardContext & { title: string, differences: Difference[], onDismiss: () => void }} props
 */
function AllDifferences({ title, differences, onDismiss, ...context }) {
  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <Screen
        title={t`Import`}
        toolbar={<Heading>{title}</Heading>}
        onBack={onDismiss}
        scrolls={false}
        footer={<ChoiceForAll differences={differences} {...context} />}
      >
        <List
          data={differences}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <View style={CELL}>
              <DifferenceCard difference={item} {...context} />
            </View>
          )}
        />
      </Screen>
    </Overlay>
  );
}

/**
 * The first few of some differences, and the way to all of them.
 * @param {CardContext & { title: string, lines?: string[], differences: Difference[] }} props
 */
export function Differences({ title, lines = [], differences, ...context }) {
  const [showsAll, setShowsAll] = useState(false);
  if (lines.length + differences.length === 0) return null;
  return (
    <Section title={title}>
      {lines.length > 0 && <Lines lines={lines} />}
      {differences.slice(0, SHOWN).map((difference) => (
        <DifferenceCard key={keyOf(difference)} difference={difference} {...context} />
      ))}
      {differences.length > SHOWN && (
        <Card>
          <LinkRow
            icon="compare-horizontal"
            title={plural({ count: differences.length }, { one: 'See # record', other: 'See all # records' })}
            detail={t`Compare them and choose one by one`}
            onPress={() => setShowsAll(true)}
          />
        </Card>
      )}
      {showsAll && (
        <AllDifferences title={title} differences={differences} onDismiss={() => setShowsAll(false)} {...context} />
      )}
    </Section>
  );
}
