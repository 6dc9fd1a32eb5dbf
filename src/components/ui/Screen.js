import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { textWidth } from '@/components/theme/textWidth';
import {
  COLUMN,
  GUTTER,
  makeStyles,
  TOUCH,
  useIsPhoneOnItsSide,
  useIsWide,
  WIDE_COLUMN,
} from '@/components/theme/theme';
import { Button, IconButton } from './Button';
import { useScene } from './lastTap';
import { BarsBelow } from './Later';
import { usePaneWidth } from './Panes';
import { Heading } from './Text';

/** @import { ReactNode } from 'react' */

const IS_WEB = Platform.OS === 'web';

/** The least heights of the two bars. */
const [FOOTER, TAB_BAR] = [70, 56];

/**
 * The bar for the main action.
 * @param {{ children: ReactNode }} props
 */
export function Footer({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/**
 * Where it could crowd out the content, or be cut off, it scrolls by itself.
 * @param {{ isBesideContent: boolean, children: ReactNode }} props
 */
function Toolbar({ isBesideContent, children }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const hasLargeText = useTextSize().scale > 1.5;
  if (!isBesideContent && !hasLargeText) return <View style={styles.toolbar}>{children}</View>;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={!isBesideContent && [styles.aboveContent, { maxHeight: 0.3 * height }]}
      contentContainerStyle={styles.toolbar}
    >
      {children}
    </ScrollView>
  );
}

/**
 * Every screen's frame: safe areas, title, scrolling, and a footer that stays above the keyboard.
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} [props.onBack] A page has Back, a form has Cancel, a tab has neither.
 * @param {() => void} [props.onCancel]
 * @param {ReactNode} [props.actions] Beside the title.
 * @param {ReactNode} [props.toolbar] Below the title. On a phone on its side, both are beside the content.
 * @param {ReactNode} [props.footer]
 * @param {boolean} [props.scrolls] False when the content is a list that scrolls by itself.
 * @param {boolean} [props.widens] On a tablet it has two columns, and takes the room for them.
 * @param {ReactNode} [props.children]
 */
export function Screen({ title, onBack, onCancel, actions, toolbar, footer, scrolls = true, widens, children }) {
  const isSplit = useIsPhoneOnItsSide() && Boolean(toolbar);
  const maxWidth = (useIsWide() && widens) || isSplit ? WIDE_COLUMN : COLUMN;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { type } = useTextSize();
  const isFocused = useIsFocused();
  useScene(isFocused);
  // A form's title takes smaller type where that keeps it on one line beside Cancel.
  const room = usePaneWidth() - textWidth(t`Cancel`, type.strong) - 8;
  const isCrowded = onCancel && textWidth(title, type.title) > room && textWidth(title, type.heading) <= room;
  const isTab = !onBack && !onCancel;
  const bottom = isTab ? 0 : insets.bottom;

  useEffect(() => {
    if (IS_WEB && isFocused) document.title = t`${title} · Espresso Shot Logger`;
  }, [isFocused, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer needs no room for it then.
      keyboardVerticalOffset={-bottom}
      role="main"
      style={styles.screen}
    >
      <View
        style={[
          styles.column,
          isSplit && styles.split,
          {
            maxWidth,
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: bottom,
          },
        ]}
      >
        <View style={isSplit && layout.fill}>
          <View style={[styles.header, onBack && styles.headerWithBack]}>
            {onBack && <IconButton icon="arrow-left" name={t`Back`} onPress={onBack} />}
            <Heading level={1} variant={isCrowded ? 'heading' : 'title'} style={styles.title}>
              {title}
            </Heading>
            {actions}
            {onCancel && <Button kind="plain" label={t`Cancel`} onPress={onCancel} />}
          </View>
          {toolbar ? <Toolbar isBesideContent={isSplit}>{toolbar}</Toolbar> : null}
        </View>
        <View style={[layout.fill, isSplit && styles.besideTitle]}>
          {scrolls ? (
            <ScrollView
              // The arrow keys scroll only what can take the focus.
              tabIndex={IS_WEB ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <BarsBelow value={(footer ? FOOTER : 0) + (isTab ? TAB_BAR : 0) + insets.bottom}>{children}</BarsBelow>
            </ScrollView>
          ) : (
            <View style={layout.fill}>{children}</View>
          )}
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  split: { flexDirection: 'row' },
  besideTitle: { paddingTop: 8 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: forText(70), paddingVertical: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: TOUCH + 12,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  headerWithBack: { paddingLeft: 4 },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  aboveContent: { flexGrow: 0, marginBottom: 6, borderBottomWidth: 1, borderColor: colors.rule },
  content: { flexGrow: 1, gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 24 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.rule },
  actions: { gap: 8, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
}));
