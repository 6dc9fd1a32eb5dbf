import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { useDisplay } from '@/hooks/useDisplay';
import { formatInstant } from '@/redux/model/display/dateText';
import { describeProblem } from '@/redux/model/problems/problems';

/** @param {NonNullable<import('@/redux/model/records/feedback').FeedbackDraft['failure']>} props */
export function LastAttempt({ at, problem }) {
  const when = formatInstant(at, useDisplay());
  return <Notice isError text={t`Not sent (${when}). ${{ cause: describeProblem(problem) }}`} />;
}
