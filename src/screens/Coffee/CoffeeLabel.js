import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles } from '@/components/theme/theme';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Footnote } from '@/components/ui/Footnote';
import { SwitchRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { libraryApi } from '@/redux/library/libraryApi';
import { listCoffeeFacts } from '@/redux/model/display/coffeeText';
import { FIELD } from '@/redux/model/records/fields';
import { countOf } from '@/redux/model/values/countOf';
import { formatNumber } from '@/redux/model/values/numbers';
import { formatCount, MISSING } from '@/redux/model/values/text';
import { WebLink } from './WebLink';

/** @param {{ label: string, figure: string, basis: string, isSecond?: boolean }} props */
function Cell({ label, figure, basis, isSecond }) {
  const styles = useStyles();
  return (
    <View accessible style={[layout.fill, styles.cell, isSecond && styles.ruled]}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure">{figure}</Text>
      <Footnote text={basis} />
    </View>
  );
}

/**
 * A coffee's figures and details, and the user's mark.
 * @param {{ coffee: import('@/redux/model/display/coffeeList').Coffee }} props
 */
export function CoffeeLabel({ coffee: { details, bags, shots, rated, mean } }) {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const facts = listCoffeeFacts(details);
  /** @param {boolean} buyAgain */
  const mark = (buyAgain) =>
    run(() => dispatch(libraryApi.endpoints.markBuyAgain.initiate({ beanId: details.id, buyAgain })).unwrap());
  return (
    <Card>
      <View style={{ flexDirection: 'row' }}>
        <Cell
          label={t`Mean rating`}
          figure={mean === null ? MISSING : formatNumber(mean, 1)}
          basis={t`n = ${{ count: formatCount(rated) }}`}
        />
        <Cell isSecond label={t`Shots`} figure={formatCount(shots)} basis={countOf(bags.length, 'bags')} />
      </View>
      {facts.length > 0 && <Facts least={140} facts={facts} />}
      <SwitchRow title={FIELD.buyAgain.label()} value={details.buyAgain} onChange={mark} />
      {details.link !== null && <WebLink link={details.link} />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { paddingHorizontal: 14, paddingVertical: 10 },
  ruled: { borderLeftWidth: 1, borderColor: colors.rule },
}));
