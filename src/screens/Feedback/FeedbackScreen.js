import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { FeedbackForm } from './FeedbackForm';
import { useFeedbackSetup } from './useFeedbackSetup';

export default function FeedbackScreen() {
  const { setup, error, retry } = useFeedbackSetup();
  if (setup) return <FeedbackForm setup={setup} />;
  return (
    <Screen title="Feedback">
      {error ? (
        <Notice
          isError
          text={`Feedback could not be opened. ${error}`}
          action={<Button kind="plain" label="Try again" onPress={retry} />}
        />
      ) : null}
    </Screen>
  );
}
