import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { formatField } from '@/redux/model/display/format';
import { FIELD, shortLabelOf } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { NamedShot, Shot } from '@/redux/model/records/records' */

const FIGURES = [FIELD.grindSetting, FIELD.doseG, FIELD.yieldG, FIELD.timeS];

/**
 * The recipe of a bean's personal best.
 * @param {{ title?: string, best: NamedShot | null, display: ScreenDisplay, onOpen: (shot: Shot) => void, onRepeat: (shot: Shot) => void }} props
 */
export function PersonalBest({ title = t`Personal best`, best, display, onOpen, onRepeat }) {
  const repeat = best && (
    <Button
      kind="plain"
      icon="content-copy"
      label={t`Repeat`}
      name={t`Repeat the personal best`}
      onPress={() => onRepeat(best)}
    />
  );
  return (
    <Section title={title} action={repeat}>
      <Card padded={!best}>
        {best ? (
          <Tappable onPress={() => onOpen(best)} style={styles.label}>
            <View style={[layout.spread, styles.figures]}>
              {FIGURES.map((field) => (
                <View key={field.key} style={styles.figure}>
                  <Text variant="caption">{shortLabelOf(field)}</Text>
                  <Text variant="heading">{formatField(field, best, display)}</Text>
                </View>
              ))}
            </View>
            <Footnote
              text={joinFacts(
                formatPulledAt(best, display),
                formatField(FIELD.ratio, best, display),
                best.overall !== null && `${best.overall}/5`,
                best.beanHasOtherGrinder === 1 && best.grinderName,
              )}
            />
          </Tappable>
        ) : (
          <Text tone="muted">{t`No personal best marked`}</Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { gap: 4, paddingHorizontal: 14, paddingVertical: 10 },
  figures: { alignItems: 'flex-start', rowGap: 6, columnGap: 8 },
  figure: { maxWidth: '100%' },
});
