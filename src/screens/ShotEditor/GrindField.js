import { View } from 'react-native';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { TextField } from '@/components/fields/TextField';
import { layout } from '@/components/theme/layout';
import { makeStyles } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { addItemAction } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { FIELD } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';
import { describeRoasterSettings, hintsOf } from './guideText';

/** @import { Equipment } from '@/redux/model/records/records' */
/** @import { Guide } from '@/redux/shots/editor/startSql' */
/** @import { Tools } from './useGrindTools' */
/** @import { Form } from './useShotForm' */

/** A longer setting takes the whole width, and one longer still is spelled out below. */
const [FITS_BESIDE, FITS_ALONE] = [9, 24];

/**
 * The setting, and beside it the grinder that it belongs to.
 * @param {{ form: Form, guide: Guide, grinders: Equipment[], tools: Tools }} props
 */
export function GrindField({ form, guide, grinders, tools: { input, next, keyboard, show } }) {
  const styles = useStyles();
  const display = useDisplay();
  const field = form.field('grindSetting');
  const hints = hintsOf(FIELD.grindSetting, guide, form.valid, display);
  return (
    <View style={layout.tight}>
      <View style={styles.pair}>
        <View style={field.value.length > FITS_BESIDE ? styles.alone : styles.setting}>
          <TextField
            large
            selectsOnFocus
            ref={input}
            next={next}
            label={FIELD.grindSetting.label()}
            autoCapitalize="none"
            autoCorrect={false}
            onFocus={show}
            {...keyboard}
            {...field}
          />
        </View>
        <View style={styles.grinder}>
          <ItemPicker
            kind="grinders"
            items={grinders}
            value={form.values.grinderId}
            add={addItemAction('grinders')}
            onChange={(id) => form.choose('grinders', id)}
            onClear={() => form.choose('grinders', null)}
          />
        </View>
      </View>
      {field.value.length > FITS_ALONE && <Text variant="cell">{field.value}</Text>}
      <Footnote text={joinFacts(...hints)} />
      <Footnote text={describeRoasterSettings(guide)} />
    </View>
  );
}

const useStyles = makeStyles((_, { forText }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  setting: { flexGrow: 1, flexBasis: forText(114) },
  alone: { flexBasis: '100%' },
  grinder: { flexGrow: 100, flexShrink: 1, flexBasis: forText(160), minWidth: 0 },
}));
