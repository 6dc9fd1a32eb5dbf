import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';

const ROW = { justifyContent: /** @type {const} */ ('flex-end'), gap: 0, paddingLeft: 14 };
const TITLES = { flexGrow: 1, flexShrink: 1, paddingTop: 10 };
const DETAIL = { width: /** @type {const} */ ('100%'), paddingRight: 14, paddingBottom: 10 };

/**
 * A copy of the log, which can be exported or, after a question, brought into use.
 * @param {object} props
 * @param {string} props.caption
 * @param {string} props.title
 * @param {string} props.detail
 * @param {{ label: string, name: string, question: string, effect: string, disabled: boolean, run: () => void }} props.use
 * @param {{ name: string, onPress: () => void }} props.share
 */
export function SavedRow({ caption, title, detail, use, share }) {
  const { forText } = useTextSize();
  const [isAsking, setAsking] = useState(false);
  return (
    <View style={[layout.wrap, ROW]}>
      <View accessible style={[TITLES, { flexBasis: forText(150) }]}>
        <Text variant="caption">{caption}</Text>
        <Text variant="number">{title}</Text>
      </View>
      <View style={[layout.row, { gap: 0 }]}>
        <Button
          kind="plain"
          label={use.label}
          name={use.name}
          disabled={use.disabled}
          onPress={() => setAsking(true)}
        />
        <IconButton icon="tray-arrow-up" {...share} />
      </View>
      <Footnote text={detail} style={DETAIL} />
      {isAsking && (
        <ConfirmDialog
          title={use.question}
          text={use.effect}
          confirmLabel={use.label}
          onConfirm={() => {
            setAsking(false);
            use.run();
          }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </View>
  );
}
