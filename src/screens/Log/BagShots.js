import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { PersonalBest } from '@/components/shots/PersonalBest';
import { EmptyState } from '@/components/ui/EmptyState';
import { openShot, openShotEditor } from '@/hooks/routes';
import { PreviousBag } from './PreviousBag';
import { ShotLabel } from './ShotLabel';
import { UsedUp } from './UsedUp';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @typedef {NonNullable<Awaited<ReturnType<typeof import('@/redux/shots/beanSql').selectLog>>>} BagLog */

/**
 * A bag's last shot and its marked best.
 * @param {{ log: BagLog, display: ScreenDisplay }} props
 */
function LastAndBest({ log, display }) {
  const { bean, last, best, previousBag } = log;
  if (!last) {
    return previousBag ? (
      <PreviousBag {...previousBag} beanId={bean.id} display={display} />
    ) : (
      <EmptyState
        icon="coffee-outline"
        title={t`No shots of this bean`}
        text={t`The numbers of its last shot will show here.`}
      />
    );
  }
  return (
    <>
      <UsedUp log={log} />
      <ShotLabel title={t`Last shot`} shot={last} display={display} />
      <PersonalBest
        title={previousBag?.best ? t`Previous bag: marked best` : undefined}
        best={best ?? previousBag?.best ?? null}
        display={display}
        onOpen={openShot}
        onRepeat={(shot) => openShotEditor({ copy: shot.id, bean: bean.id })}
      />
    </>
  );
}

export const BagShots = memo(LastAndBest);
