import { t } from '@lingui/core/macro';

import { UnlikelyValuesDialog } from '@/components/fields/UnlikelyValuesDialog';
import { ReplaceBestDialog } from '@/components/shots/ReplaceBestDialog';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { SaveQuestion } from '@/redux/shots/editor/saveDraft' */

/** @param {{ question: SaveQuestion, timeS: string, onAnswer: (changes?: FormValues) => void, onDismiss: () => void }} props */
export function SaveDialog({ question, timeS, onAnswer, onDismiss }) {
  if (question.about === 'best') return <ReplaceBestDialog onConfirm={() => onAnswer()} onDismiss={onDismiss} />;
  if (question.about === 'unlikely')
    return <UnlikelyValuesDialog text={question.text} onConfirm={() => onAnswer()} onDismiss={onDismiss} />;
  if (question.about !== 'time') {
    return (
      <ConfirmDialog
        title={t`Save a blank shot?`}
        text={t`It has no numbers, grind, ratings or notes.`}
        dismissLabel={t`Keep editing`}
        confirmLabel={t`Save blank shot`}
        onConfirm={() => onAnswer()}
        onDismiss={onDismiss}
      />
    );
  }
  const [typed, { reading }] = [timeS.trim(), question];
  return (
    <ConfirmDialog
      title={t`Which time do you want to keep?`}
      text={
        typed
          ? t`The timer reads ${reading} s, and Time has ${typed} s.`
          : t`The timer reads ${reading} s, and Time is blank.`
      }
      dismissLabel={typed ? t`Keep ${typed} s` : t`Leave blank`}
      confirmLabel={t`Use ${reading} s`}
      onDecline={() => onAnswer()}
      onConfirm={() => onAnswer({ timeS: reading })}
      onDismiss={onDismiss}
    />
  );
}
