import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { PersonalBest } from '@/components/shots/PersonalBest';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { openShot, openShotEditor } from '@/hooks/routes';
import { BackupNotice } from './BackupNotice';
import { BagState } from './BagState';
import { FreezerLine } from './FreezerLine';
import { PreviousBag } from './PreviousBag';
import { RecipeRow } from './RecipeRow';
import { ShotLabel } from './ShotLabel';
import { UpkeepLine } from './UpkeepLine';
import { UsedUp } from './UsedUp';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @typedef {import('@/redux/shots/beanSql').BagLog} BagLog */

/** @param {{ log: BagLog, display: ScreenDisplay }} props */
function LastShot({ log: { bean, last, previousBag }, display }) {
  if (last) return <ShotLabel title={t`Last shot`} shot={last} display={display} />;
  if (previousBag) return <PreviousBag {...previousBag} beanId={bean.id} display={display} />;
  return (
    <EmptyState icon="coffee-outline" title={t`No shots of this bean`} text={t`Its last shot will appear here.`} />
  );
}

/**
 * One bag, in the order of need: its last shot, its recipe and state, what can wait, and its personal best.
 * @param {{ log: BagLog, display: ScreenDisplay }} props
 */
function OneBag({ log, display }) {
  const { bean, last, best, previousBag } = log;
  return (
    <>
      <LastShot log={log} display={display} />
      <Card>
        <RecipeRow bean={bean} display={display} />
        <BagState log={log} display={display} />
      </Card>
      <UsedUp log={log} />
      <BackupNotice />
      <FreezerLine beanId={bean.id} />
      <UpkeepLine />
      {last && (
        <PersonalBest
          title={previousBag?.best ? t`Previous bag: personal best` : undefined}
          best={best ?? previousBag?.best ?? null}
          display={display}
          onOpen={openShot}
          onRepeat={(shot) => openShotEditor({ copy: shot.id, bean: bean.id })}
        />
      )}
    </>
  );
}

export const BagShots = memo(OneBag);
