import { t } from '@lingui/core/macro';

import { Segments } from '@/components/ui/Segments';

/** @import { Choice, Offer } from '@/redux/model/readers/plan/versions' */
/** @import { Answers } from '@/redux/model/readers/reading' */
/** @typedef {{ answers: Answers, onAnswers: (answers: Answers) => void }} Choosing `answers` show at once, while the file is read again. */

/**
 * Chooses for one record, or for many at once.
 * @param {Choosing & { label: string, offers: Offer[] }} props
 */
export function ChoiceOfVersion({ label, offers, answers, onAnswers }) {
  /** @type {{ value: Choice, label: string }[]} */
  const options = [
    { value: 'local', label: offers[0].topic === 'deleted' ? t`Keep` : t`Keep mine` },
    { value: 'file', label: t`Use the file’s` },
    { value: 'both', label: t`Keep both` },
    { value: 'join', label: t`Join` },
    { value: 'delete', label: t`Delete` },
  ];
  const chosen = options.find(({ value }) => offers.every(({ id, choice }) => (answers[id] ?? choice) === value));
  return (
    <Segments
      label={label}
      options={options.filter(({ value }) => offers.every(({ choices }) => choices.includes(value)))}
      value={chosen?.value ?? null}
      onChange={(value) => onAnswers(Object.fromEntries(offers.map(({ id }) => [id, value])))}
    />
  );
}
