import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Heading, Text } from '@/components/ui/Text';
import { openBean, openShot, openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { describeBagNow } from '@/redux/model/display/doseText';
import { formatField, formatGrind, formatWeights } from '@/redux/model/display/format';
import { bagNameOf } from '@/redux/model/display/itemText';
import { FIELD, shortLabelOf } from '@/redux/model/records/fields';
import { joinFacts, MISSING } from '@/redux/model/values/text';
import { LabelRow } from './LabelRow';
import { RecipeRow } from './RecipeRow';
import { UsedUp } from './UsedUp';

/** @import { BagLog } from './BagShots' */

/** A longer setting takes smaller type. */
const LONGEST_LARGE_SETTING = 8;

/** @param {{ log: BagLog }} props */
function LatestSetting({ log: { bean, last, recent, previousBag } }) {
  const styles = useStyles();
  const shot = [last, ...recent, previousBag?.last].find((each) => each?.grindSetting);
  const setting = shot?.grindSetting ?? MISSING;
  return (
    <View accessible style={styles.cell}>
      <Text variant="caption">{shortLabelOf(FIELD.grindSetting)}</Text>
      <View style={[layout.spread, styles.setting]}>
        <Text
          variant={setting.length > LONGEST_LARGE_SETTING ? 'heading' : 'figure'}
          tone={shot ? 'ink' : 'muted'}
          style={layout.shrink}
        >
          {setting}
        </Text>
        <Footnote
          text={shot && joinFacts(shot.grinderName, shot.beanId !== bean.id && t`Previous bag`)}
          style={layout.shrink}
        />
      </View>
    </View>
  );
}

/** @param {BagLog} log */
const lastShotOf = (log) => log.last ?? log.previousBag?.last;

/**
 * A bag on the board, with all that its next shot needs. Its cells line up with those of the other cards in its row.
 * @param {{ log: BagLog, row: BagLog[] }} props
 */
export function BagCard({ log, row }) {
  const styles = useStyles();
  const display = useDisplay();
  const { bean } = log;
  /** Room for a line of text that only a neighbour has. @param {(log: BagLog) => unknown} textOf */
  const roomFor = (textOf) => !textOf(log) && row.some(textOf) && styles.spareLine;
  const name = bagNameOf({ beanId: bean.id, beanName: bean.name }, display);
  const [last, best] = [lastShotOf(log), log.best ?? log.previousBag?.best];
  const bestGrind = best && formatGrind(best);
  /** @param {import('@/redux/model/records/records').Shot} shot */
  const figuresOf = (shot) => [formatWeights(shot, display), formatField(FIELD.timeS, shot, display)];
  return (
    <View role="region" aria-label={name} style={styles.card}>
      <View style={styles.band}>
        <Heading tone="onBand">{name}</Heading>
        <Text variant="small" tone="onBand">
          {bean.roaster ?? ' '}
        </Text>
      </View>
      <LatestSetting log={log} />
      <View style={styles.ruled}>
        <RecipeRow bean={bean} display={display} style={roomFor((each) => each.bean.recipeText)} />
      </View>
      {last && (
        <View style={styles.ruled}>
          <LabelRow
            caption={log.last ? t`Last shot` : t`Previous bag: last shot`}
            figures={figuresOf(last)}
            detail={formatPulledAt(last, display)}
            note={last.notes}
            style={roomFor((each) => lastShotOf(each)?.notes)}
            onPress={() => openShot(last)}
          />
        </View>
      )}
      {best && (
        <View style={styles.ruled}>
          <LabelRow
            caption={log.best ? t`Personal best` : t`Previous bag: personal best`}
            figures={figuresOf(best)}
            detail={bestGrind && t`Grind ${{ setting: bestGrind }}`}
            onPress={() => openShot(best)}
          />
        </View>
      )}
      <View style={[styles.ruled, styles.atFoot]}>
        <LabelRow caption={t`Dial-in`} detail={describeBagNow(bean, log, display)} onPress={() => openBean(bean)} />
      </View>
      <View style={styles.foot}>
        <UsedUp log={log} />
        <Button
          kind="main"
          icon="plus"
          label={t`New shot`}
          name={t`New shot of ${name}`}
          onPress={() => openShotEditor({ bean: bean.id })}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  card: {
    flexGrow: 1,
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.band,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  band: { paddingHorizontal: 14, paddingVertical: 8, backgroundColor: colors.band },
  cell: { paddingHorizontal: 14, paddingVertical: 8 },
  setting: { alignItems: 'baseline' },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  spareLine: { paddingBottom: 8 + forText(18) },
  atFoot: { marginTop: 'auto' },
  foot: { gap: 8, padding: 10, paddingTop: 4 },
}));
