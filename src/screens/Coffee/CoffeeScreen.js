import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { WithThumbnail } from '@/components/photos/WithThumbnail';
import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Panes } from '@/components/ui/Panes';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openItemEditor, openRecovery } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useThumbnails } from '@/hooks/usePhotos';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { sumUpCoffee } from '@/redux/model/display/coffeeList';
import { listOrigin } from '@/redux/model/display/coffeeText';
import { wordsFor } from '@/redux/model/display/kindWords';
import { joinFacts } from '@/redux/model/values/text';
import { useCoffeeQuery } from '@/redux/shots/coffeeApi';
import { Bags } from './Bags';
import { CoffeeLabel } from './CoffeeLabel';
import { GrinderSettings } from './GrinderSettings';
import { Taste } from './Taste';

/** All the bags of a coffee together. The address names any one of them. */
export default function CoffeeScreen() {
  const display = useDisplay();
  const { id } = /** @type {{ id: string }} */ (useLocalSearchParams());
  const query = useCoffeeQuery(id, useWhileFocused());
  const thumbnailOf = useThumbnails();
  const title = t({ message: 'Coffee', context: 'page' });
  if (!query.data) {
    return (
      <Screen onBack={goBack} title={title}>
        <Unloaded query={query} missing={wordsFor('beans').gone} onOpenRecovery={openRecovery} />
      </Screen>
    );
  }

  const { bags, ratings, grinders } = query.data;
  const coffee = sumUpCoffee(bags, ratings);
  const { details } = coffee;
  return (
    <Screen
      widens
      onBack={goBack}
      title={title}
      actions={
        <IconButton icon="pencil-outline" name={t`Edit`} onPress={() => openItemEditor('beans', { id: details.id })} />
      }
      footer={
        <Button
          kind="main"
          label={t`New bag of this coffee`}
          onPress={() => openItemEditor('beans', { after: details.id })}
        />
      }
    >
      <WithThumbnail isHeading {...thumbnailOf(...bags)}>
        <Heading>{details.name}</Heading>
        <Footnote text={joinFacts(...listOrigin(details))} />
      </WithThumbnail>
      <Panes>
        <>
          <CoffeeLabel coffee={coffee} />
          <Taste {...query.data} display={display} />
        </>
        <>
          <GrinderSettings grinders={grinders} display={display} />
          <Bags bags={bags} ratings={ratings} display={display} />
        </>
      </Panes>
    </Screen>
  );
}
