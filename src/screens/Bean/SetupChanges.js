import { t } from '@lingui/core/macro';

import { Footnote } from '@/components/ui/Footnote';

const MOST_LISTED = 5;

/**
 * The key to a chart's rings, with what changed at the latest of them.
 * @param {{ changes: { number: number, tags: string[] }[] }} props Oldest first.
 */
export function SetupChanges({ changes }) {
  if (changes.length === 0) return null;
  const lines = changes
    .slice(-MOST_LISTED)
    .map(({ number, tags }) => t`Shot ${number}: ${{ spoken: tags.join(', ') }}`);
  return <Footnote text={[t`○ Setup changed`, ...(changes.length > MOST_LISTED ? ['…'] : []), ...lines].join('\n')} />;
}
