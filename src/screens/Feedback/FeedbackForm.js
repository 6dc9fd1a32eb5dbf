import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { feedbackEdited } from '@/redux/feedback/feedbackSlices';
import { mailFeedback, sendFeedback } from '@/redux/feedback/sending';
import { describeProblem } from '@/redux/model/problems/problems';
import { errorsOf, FEEDBACK_LIMITS, lengthOf } from '@/redux/model/records/feedback';
import { formatCount } from '@/redux/model/values/text';
import { DiagnosticsPreview } from './DiagnosticsPreview';
import { LastAttempt } from './LastAttempt';
import { MailOption } from './MailOption';
import { Screenshots } from './Screenshots';

/** @import { TextInput } from 'react-native' */

/** On a phone the field grows with its text. */
const MESSAGE_HEIGHT = process.env.EXPO_OS === 'web' ? { rows: 5 } : {};

/** @param {{ setup: import('@/redux/feedback/sending').FeedbackSetup }} props */
export function FeedbackForm({ setup: { addressProblem, diagnostics, mail } }) {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const draft = useAppSelector((state) => state.feedbackDraft);
  const work = useAppSelector((state) => state.feedbackWork);
  const messageField = useRef(/** @type {TextInput | null} */ (null));
  const emailField = useRef(/** @type {TextInput | null} */ (null));
  const [wasRefused, setRefused] = useState(false);
  const [wasEmailLeft, setEmailLeft] = useState(false);

  const errors = errorsOf(draft);
  const length = lengthOf(draft.message);
  const isSending = work === 'sending';

  /** @param {typeof sendFeedback} deliver */
  function submit(deliver) {
    const fieldAtFault = errors.message ? messageField : errors.email ? emailField : null;
    setRefused(fieldAtFault !== null);
    if (fieldAtFault) return fieldAtFault.current?.focus();
    setEmailLeft(false);
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    run(() => dispatch(deliver(diagnostics)));
  }

  const send = (
    <Button
      kind="main"
      icon="send"
      label={isSending ? t`Sending` : t`Send`}
      busy={isSending}
      disabled={work === 'adding'}
      onPress={() => submit(sendFeedback)}
    />
  );
  // What is being sent cannot be edited, since success clears it.
  return (
    <Screen onBack={goBack} title={t`Feedback`} footer={send}>
      {addressProblem ? (
        <Notice text={t`${{ cause: describeProblem(addressProblem) }} Send cannot deliver your message.`} />
      ) : null}
      {draft.failure && !isSending && <LastAttempt {...draft.failure} />}
      <TextField
        ref={messageField}
        multiline
        label={t`Message`}
        hint={`${formatCount(length)} / ${formatCount(FEEDBACK_LIMITS.messageLength)}`}
        placeholder={t`What happened, or what is missing?`}
        {...MESSAGE_HEIGHT}
        value={draft.message}
        error={
          errors.message && (wasRefused || length > FEEDBACK_LIMITS.messageLength)
            ? describeProblem(errors.message)
            : undefined
        }
        readOnly={isSending}
        onChange={(message) => dispatch(feedbackEdited({ message }))}
      />
      <TextField
        ref={emailField}
        label={t`E-mail`}
        hint={t`Optional, for a reply`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.email}
        error={errors.email && (wasRefused || wasEmailLeft) ? describeProblem(errors.email) : undefined}
        readOnly={isSending}
        onChange={(email) => dispatch(feedbackEdited({ email }))}
        onBlur={() => setEmailLeft(Boolean(errors.email))}
      />
      <Screenshots names={draft.imageUris} work={work} />
      <DiagnosticsPreview
        diagnostics={diagnostics}
        isIncluded={draft.includeDiagnostics}
        onChange={(includeDiagnostics) => !isSending && dispatch(feedbackEdited({ includeDiagnostics }))}
      />
      <MailOption
        mail={mail}
        hasScreenshots={draft.imageUris.length > 0}
        isBusy={work !== null}
        onPress={() => submit(mailFeedback)}
      />
    </Screen>
  );
}
