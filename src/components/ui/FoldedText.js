import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { useState } from 'react';

import { TOUCH } from '@/components/theme/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

const FOLDED_LENGTH = 140;
const FOLDED_LINES = 3;

/** @param {string} text */
export const isLongText = (text) => text.length > FOLDED_LENGTH || text.split('\n').length > FOLDED_LINES;

/**
 * Text of any length. A long one shows its start until it is tapped.
 * @param {{ text: string, variant?: 'body' | 'cell', onUnfold?: () => void }} props With `onUnfold`, the parent shows the whole.
 */
export function FoldedText({ text, variant, onUnfold }) {
  const [isOpen, setOpen] = useState(false);
  if (isOpen || !isLongText(text)) return <Text variant={variant}>{text}</Text>;
  return (
    <Tappable aria-expanded={false} onPress={onUnfold ?? (() => setOpen(true))} style={{ minHeight: TOUCH }}>
      <Text variant={variant}>
        {truncate(text.replace(/\s+/g, ' '), { length: FOLDED_LENGTH, separator: ' ', omission: '…' })}{' '}
        <Text variant="control" tone="accent">{t`Show all`}</Text>
      </Text>
    </Tappable>
  );
}
