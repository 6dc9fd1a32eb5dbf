import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Rows';
import { openBean } from '@/hooks/routes';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { describeItem, nameBesideDetails } from '@/redux/model/display/itemText';
import { bagsOfCoffee } from '@/redux/model/records/coffees';
import { FIELD } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { Bean } from '@/redux/model/records/records' */

const SHOWN_AT_FIRST = 3;

/**
 * The other bags of a bean's coffee, newest first.
 * @param {{ bean: Bean, display: ScreenDisplay }} props
 */
export function OtherBags({ bean, display }) {
  const [showsAll, setShowsAll] = useState(false);
  const bags = bagsOfCoffee(bean.id, useLibraryQuery().data?.beans ?? []).filter(({ id }) => id !== bean.id);
  if (bags.length === 0) return null;
  const more = !showsAll && bags.length > SHOWN_AT_FIRST && (
    <Button kind="plain" label={t`Show all ${{ count: bags.length }}`} onPress={() => setShowsAll(true)} />
  );
  return (
    <Section title={t`Other bags`} action={more}>
      <Card>
        {bags.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((bag) => (
          <LinkRow
            key={bag.id}
            title={nameBesideDetails(bag, display.bags)}
            detail={joinFacts(bag.id === bean.previousBagId && FIELD.previousBagId.label(), describeItem(bag))}
            onPress={() => openBean(bag)}
          />
        ))}
      </Card>
    </Section>
  );
}
