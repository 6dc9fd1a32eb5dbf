import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { FeedbackForm } from './FeedbackForm';
import { useFeedbackSetup } from './useFeedbackSetup';

export default function FeedbackScreen() {
  const { setup, error, retry } = useFeedbackSetup();
  if (setup) return <FeedbackForm setup={setup} />;
  return (
    <Screen onBack={goBack} title={t`Feedback`}>
      {error ? (
        <Notice
          isError
          text={t`Feedback could not be opened. ${{ cause: error }}`}
          action={<Button kind="plain" label={t`Try again`} onPress={retry} />}
        />
      ) : null}
    </Screen>
  );
}
