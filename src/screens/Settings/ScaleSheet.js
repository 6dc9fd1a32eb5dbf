import { t } from '@lingui/core/macro';

import { ScaleStatus } from '@/components/shots/ScaleStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { LinkRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Heading, Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useScaleState } from '@/hooks/useScale';
import { useAppSelector } from '@/hooks/useStore';
import { describeProblem } from '@/redux/model/problems/problems';
import { isolate } from '@/redux/model/values/isolate';

/** @import { ScaleSession } from '@/redux/scale/session' */

/** @param {{ scale: ScaleSession, name: string }} props */
function Reading({ scale, name }) {
  const state = useScaleState(scale, (all) => all);
  return state && <ScaleStatus name={name} {...state} />;
}

/** @param {{ scale: ScaleSession, onClose: () => void }} props */
export function ScaleSheet({ scale, onClose }) {
  const { chosen, lastPackets } = useAppSelector((state) => state.scale);
  const status = useScaleState(scale, (state) => state.status);
  const problem = useScaleState(scale, (state) => state.problem && describeProblem(state.problem));
  const found = useScaleState(scale, (state) => state.found) ?? [];
  const exporting = useAction('inline');
  const isBusy = status === 'searching' || (status === 'connecting' && !problem);
  const error = exporting.error ?? problem;

  const footer = (
    <>
      {error ? <Notice isError text={error} /> : null}
      {status === 'connected' ? (
        <Button kind="main" label={t`Done`} onPress={onClose} />
      ) : (
        <Button kind="main" label={t`Connect`} busy={isBusy} onPress={scale.search} />
      )}
    </>
  );
  return (
    <Sheet title={t`Scale`} onDismiss={onClose} footer={footer}>
      {found.length > 0 && (
        <>
          <Heading variant="caption">{t`Choose a scale`}</Heading>
          <Card>
            {found.map((each) => (
              <LinkRow key={each.id} icon="scale" title={isolate(each.name)} onPress={() => scale.connect(each)} />
            ))}
          </Card>
        </>
      )}
      {chosen && (
        <Card>
          <Reading scale={scale} name={chosen.name} />
          {lastPackets && (
            <LinkRow
              icon="tray-arrow-up"
              title={t`Export the last shot’s packets`}
              detail={t`What the scale sent, as a file for a fault report`}
              onPress={() => exporting.run(scale.exportPackets)}
            />
          )}
          <LinkRow icon="close" title={t`Forget this scale`} onPress={scale.forget} />
        </Card>
      )}
      <Text>
        {chosen
          ? t`In a new shot, tap Start as you start the pump. The scale fills in yield, time and first drip, and records the curve.`
          : t`With a Bluetooth scale, a shot’s yield, time, first drip and curve fill themselves in. Switch the scale on, and tap Connect.`}
      </Text>
      {!chosen && <Footnote text={t`Scales that the app reads: ${{ models: scale.models.join(', ') }}.`} />}
      <Footnote text={t`This is built from published protocols, and has not been tried with a real scale.`} />
    </Sheet>
  );
}
