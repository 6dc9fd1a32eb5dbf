import { plural, t } from '@lingui/core/macro';

import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { useDisplay } from '@/hooks/useDisplay';
import { formatInstant } from '@/redux/model/display/dateText';
import { describeCounts } from '@/redux/model/records/counts';

/** @import { Findings } from '@/redux/transfer/recovery/faultThunks' */

/** @param {Findings} findings */
function describeLosses({ isWhole, copy, shotsLost, standIns }) {
  if (isWhole && standIns === 0) return t`Every shot, bean and piece of equipment was read.`;
  return [
    !copy && t`There was no copy to fill the gaps. If you have a backup, you can merge it in Import.`,
    copy?.endsAt && t`Anything logged or changed after that copy may be missing, and anything deleted may be back.`,
    copy &&
      !copy.endsAt &&
      t`The gaps were filled from the automatic copy, which is updated within a second of every save.`,
    shotsLost > 0 && plural(shotsLost, { one: 'At least # shot is lost.', other: 'At least # shots are lost.' }),
    standIns > 0 &&
      plural(standIns, {
        one: '# bean or piece of equipment is lost. Its shots now use a placeholder, marked “name lost” in Library.',
        other:
          '# beans or pieces of equipment are lost. Their shots now use placeholders, marked “name lost” in Library.',
      }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** @param {{ findings: Findings }} props */
export function RecoveryReport({ findings }) {
  const display = useDisplay();
  const { read, copy, isWhole } = findings;
  return (
    <Section title={t`Log recovered`}>
      <Card>
        <Facts least={240} facts={[[t`Read from the database`, describeCounts(read)]]} />
        {copy && !isWhole && (
          <Facts
            least={240}
            facts={[
              [
                copy.endsAt
                  ? t`From the copy of ${{ when: formatInstant(copy.endsAt, display) }}`
                  : t`From the automatic copy`,
                describeCounts(copy.added),
              ],
            ]}
          />
        )}
      </Card>
      <Notice text={describeLosses(findings)} />
    </Section>
  );
}
