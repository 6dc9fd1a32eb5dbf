import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listRecipeDifferences } from '@/redux/model/display/bagRecipe';
import { listChanges } from '@/redux/model/display/comparison';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { NamedShot } from '@/redux/model/records/records' */

/** @param {{ title: string, changes: string[] }} props */
function Changes({ title, changes }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${changes.join(', ') || t`No differences`}`}
      style={styles.cell}
    >
      <Text variant="caption">{title}</Text>
      <View style={[layout.wrap, styles.changes]}>
        {changes.map((change, index) => (
          <Text key={index} variant="smallStrong" style={[layout.shrink, styles.change]}>
            {change}
          </Text>
        ))}
        {changes.length === 0 && <Text variant="cell" tone="muted">{t`No differences`}</Text>}
      </View>
    </View>
  );
}

/**
 * What differs from the bag's recipe, the previous shot and the personal best, and nothing else.
 * @param {{ shot: NamedShot, previous: NamedShot | null, best: NamedShot | null, display: Display }} props
 */
export function ShotChanges({ shot, previous, best, display }) {
  const isBestPrevious = best !== null && best.id === previous?.id;
  const showsBest = best !== null && !isBestPrevious && !shot.isPersonalBest;
  const bean = display.bags?.get(shot.beanId)?.bean;
  const fromRecipe = bean && listRecipeDifferences(bean, shot, display);
  if (!previous && !showsBest && !fromRecipe) return null;
  return (
    <View role="region" aria-label={t`What changed`}>
      <Card>
        {fromRecipe && <Changes title={t`From the recipe`} changes={fromRecipe} />}
        {previous && (
          <Changes
            title={isBestPrevious ? t`From the previous shot, your personal best` : t`From the previous shot`}
            changes={listChanges(previous, shot, display)}
          />
        )}
        {showsBest && <Changes title={t`From the personal best`} changes={listChanges(best, shot, display)} />}
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { gap: 4, paddingHorizontal: 14, paddingVertical: 8 },
  changes: { gap: 4 },
  change: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS, backgroundColor: colors.tint },
}));
