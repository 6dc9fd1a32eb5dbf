import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';

/** @typedef {{ name: string, onPress: () => void }} Action */

const ROW = { justifyContent: /** @type {const} */ ('flex-end'), gap: 0, paddingLeft: 14 };
const TITLES = { flexGrow: 1, flexShrink: 1, paddingTop: 10 };
const DETAIL = { width: /** @type {const} */ ('100%'), paddingRight: 14, paddingBottom: 10 };

/**
 * A copy of the log, which can be brought into use or exported.
 * @param {object} props
 * @param {string} props.caption
 * @param {string} props.title
 * @param {string} props.detail
 * @param {Action & { label: string, disabled: boolean }} props.use
 * @param {Action} props.share
 * @param {Action} [props.remove]
 * @param {import('react').ReactNode} [props.children] The row's open dialog.
 */
export function SavedRow({ caption, title, detail, use, share, remove, children }) {
  const { forText } = useTextSize();
  return (
    <View style={[layout.wrap, ROW]}>
      <View accessible style={[TITLES, { flexBasis: forText(150) }]}>
        <Text variant="caption">{caption}</Text>
        <Text variant="number">{title}</Text>
      </View>
      <View style={[layout.row, { gap: 0 }]}>
        <Button kind="plain" {...use} />
        <IconButton icon="tray-arrow-up" {...share} />
        {remove && <IconButton icon="delete-outline" {...remove} />}
      </View>
      <Footnote text={detail} style={DETAIL} />
      {children}
    </View>
  );
}
