import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from './Button';
import { Card, Section } from './Card';
import { Footnote } from './Footnote';

/**
 * A titled Card that shows its first rows, and the rest when asked. Without items it takes no room.
 * @template T
 * @param {object} props
 * @param {string} props.title
 * @param {string | false} [props.summary]
 * @param {T[]} props.items
 * @param {number} props.shownAtFirst
 * @param {(item: T) => import('react').ReactNode} props.renderRow
 */
export function ShortList({ title, summary, items, shownAtFirst, renderRow }) {
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return null;
  const more = !showsAll && items.length > shownAtFirst && (
    <Button kind="plain" label={t`Show all ${{ count: items.length }}`} onPress={() => setShowsAll(true)} />
  );
  return (
    <Section title={title} action={more}>
      <Footnote text={summary} />
      <Card>{items.slice(0, showsAll ? undefined : shownAtFirst).map(renderRow)}</Card>
    </Section>
  );
}
