import { t } from '@lingui/core/macro';

import { CurvePanel } from '@/components/shots/charts/lazyCharts';
import { ComparisonPanel } from '@/components/shots/ComparisonPanel';
import { ShotFigures } from '@/components/shots/ShotFigures';
import { useIsWide } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Panes } from '@/components/ui/Panes';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery, openShot } from '@/hooks/routes';
import { useCurves } from '@/hooks/useCurves';
import { useDisplay } from '@/hooks/useDisplay';
import { bagNameOf } from '@/redux/model/display/itemText';
import { joinFacts } from '@/redux/model/values/text';
import { useShotQuery } from '@/redux/shots/shotsApi';

/** @param {{ id: string, otherId: string }} props */
export function Comparison({ id, otherId }) {
  const display = useDisplay();
  const isWide = useIsWide();
  const [query, otherQuery] = [useShotQuery(id), useShotQuery(otherId)];
  const [shot, other] = [query, otherQuery].map(({ data, error }) => (error ? null : data));
  const [curve, otherCurve] = useCurves([id, otherId]);
  const references = otherCurve ? [{ name: t`Chosen`, curve: otherCurve }] : [];
  return (
    <Screen
      widens
      onBack={goBack}
      title={t`Compare with`}
      footer={<Button label={t`Choose another shot`} onPress={goBack} />}
    >
      {shot && other ? (
        <Panes>
          <>
            <ShotFigures title={bagNameOf(shot, display)} shot={shot} display={display} />
            {isWide && (
              <ShotFigures title={joinFacts(t`Chosen`, bagNameOf(other, display))} shot={other} display={display} />
            )}
            {(curve ?? otherCurve) && <CurvePanel curve={curve} references={references} display={display} />}
          </>
          <ComparisonPanel
            title={t`vs chosen shot`}
            referenceName={t`Chosen`}
            shot={shot}
            reference={other}
            display={display}
            onOpen={openShot}
          />
        </Panes>
      ) : (
        <Unloaded
          query={shot ? otherQuery : query}
          missing={t`This shot is no longer in the log`}
          onOpenRecovery={openRecovery}
        />
      )}
    </Screen>
  );
}
