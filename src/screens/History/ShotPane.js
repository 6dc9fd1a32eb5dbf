import { t } from '@lingui/core/macro';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { GUTTER } from '@/components/theme/theme';
import { useScene } from '@/components/ui/lastTap';
import { Pane } from '@/components/ui/Panes';
import { Footer } from '@/components/ui/Screen';
import { useShotDetail } from '@/screens/ShotDetail/useShotDetail';

/**
 * On a tablet, the chosen shot beside the list.
 * @param {{ id: string, onDeleted: () => void }} props
 */
export function ShotPane({ id, onDeleted }) {
  useScene();
  const shot = useShotDetail(id, onDeleted);
  return (
    <Pane style={layout.fill}>
      <ScrollView
        tabIndex={0}
        role="region"
        accessibilityLabel={t`Shot`}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {shot.content}
      </ScrollView>
      {shot.footer && (
        <Footer>
          <View style={layout.row}>
            {shot.actions}
            <View style={layout.fill}>{shot.footer}</View>
          </View>
        </Footer>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
});
