import { t } from '@lingui/core/macro';
import upperFirst from 'lodash/upperFirst';

import { Card, Section } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Rows';
import { openShot } from '@/hooks/routes';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { formatRecipe } from '@/redux/model/display/format';
import { describeGrindUse } from '@/redux/model/display/grindUse';
import { equipmentNameOf } from '@/redux/model/display/itemText';
import { joinFacts, joinLines } from '@/redux/model/values/text';

/**
 * A row for each grinder that the coffee was ground on. It leads to the last shot on it.
 * @param {object} props
 * @param {{ use: Parameters<typeof describeGrindUse>[0], last: import('@/redux/model/records/records').NamedShot }[]} props.grinders
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 */
export function GrinderSettings({ grinders, display }) {
  const library = useLibraryQuery().data;
  if (grinders.length === 0) return null;
  return (
    <Section title={t`Grind settings`}>
      <Card>
        {grinders.map(({ use, last }) => {
          const grinder = equipmentNameOf(use.grinderId, library?.grinders) ?? t`No grinder`;
          return (
            <LinkRow
              key={last.id}
              title={t`${grinder}: last at ${{ setting: String(last.grindSetting) }}`}
              detail={joinLines(
                joinFacts(formatRecipe(last, display), formatPulledAt(last, display)),
                use.count > 1 && upperFirst(describeGrindUse(use)),
              )}
              onPress={() => openShot(last)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
