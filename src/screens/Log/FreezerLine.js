import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { FrozenBagRow } from '@/components/shots/FrozenBagRow';
import { afterOverlayCloses } from '@/components/ui/nativeModals';
import { PagedCard } from '@/components/ui/PagedCard';
import { Sheet } from '@/components/ui/Sheet';
import { openBagDetails } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useThaw } from '@/hooks/useThaw';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useFreezerQuery } from '@/redux/library/freezerApi';
import { describeFrozen } from '@/redux/model/display/freezerText';
import { QuietLine } from './QuietLine';

const SHOWN_AT_FIRST = 20;

/**
 * What is in the freezer. A tap lists it by bag, with the one that Log shows first.
 * @param {{ beanId?: string }} props
 */
export function FreezerLine({ beanId }) {
  const display = useDisplay();
  const thaw = useThaw();
  const freezer = useFreezerQuery(undefined, useWhileFocused()).data ?? [];
  const [isOpen, setOpen] = useState(false);
  if (freezer.length === 0) return null;
  const contents = describeFrozen(freezer.map(({ stock }) => stock));
  return (
    <>
      <QuietLine icon="snowflake" text={t`Freezer: ${contents}`} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t`Freezer`} onDismiss={() => setOpen(false)}>
          <PagedCard
            items={sortBy(freezer, (bag) => bag.bean.id !== beanId)}
            shownAtFirst={SHOWN_AT_FIRST}
            renderRow={(bag) => (
              <FrozenBagRow
                key={bag.bean.id}
                bag={bag}
                display={display}
                onOpen={() => {
                  setOpen(false);
                  afterOverlayCloses(() => openBagDetails(bag.bean));
                }}
                onThaw={(...choice) => {
                  setOpen(false);
                  thaw(...choice);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
