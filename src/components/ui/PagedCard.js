import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from './Button';
import { Card } from './Card';

const ROWS_A_TAP = 50;

/**
 * A Card for rows that may be too many to draw at once. Without items it takes no room.
 * @template T
 * @param {{ items: T[], shownAtFirst: number, renderRow: (item: T) => import('react').ReactNode }} props
 */
export function PagedCard({ items, shownAtFirst, renderRow }) {
  const [shown, setShown] = useState(shownAtFirst);
  return (
    <>
      {items.length > 0 && <Card>{items.slice(0, shown).map(renderRow)}</Card>}
      {items.length > shown && (
        <Button kind="plain" label={t`Show more`} onPress={() => setShown(shown + ROWS_A_TAP)} />
      )}
    </>
  );
}
