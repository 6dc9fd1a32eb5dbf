import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH, useColors } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { addScreenshots, locateScreenshot, removeScreenshot } from '@/redux/feedback/screenshots';
import { FEEDBACK_LIMITS } from '@/redux/model/records/feedback';

/** @param {{ name: string, position: number, isLocked: boolean }} props */
function Thumbnail({ name, position, isLocked }) {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const colors = useColors();
  const { run } = useAction();
  const [found, setFound] = useState(/** @type {{ uri: string } | 'lost' | null} */ (null));
  useEffect(() => {
    dispatch(locateScreenshot(name)).then(
      (uri) => setFound({ uri }),
      () => setFound('lost'),
    );
  }, [dispatch, name]);

  return (
    <View style={styles.thumbnail}>
      <View
        accessible
        role="img"
        aria-label={found === 'lost' ? t`Screenshot ${position} can no longer be read` : t`Screenshot ${position}`}
        style={styles.frame}
      >
        {found === 'lost' ? (
          <Icon name="alert-circle-outline" color={colors.danger} />
        ) : (
          found && <Image source={found} resizeMode="contain" style={styles.picture} />
        )}
      </View>
      <Tappable
        aria-label={t`Remove screenshot ${position}`}
        disabled={isLocked}
        onPress={() => run(() => dispatch(removeScreenshot(name)))}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="close" size={18} color={colors.onBand} />
        </View>
      </Tappable>
    </View>
  );
}

/** @param {{ names: string[], work: import('@/redux/feedback/feedbackSlices').FeedbackWork }} props */
export function Screenshots({ names, work }) {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { run } = useAction();
  const most = FEEDBACK_LIMITS.screenshots;
  return (
    <FieldFrame
      label={t`Screenshots`}
      hint={names.length > 0 ? t`${{ count: names.length }} of ${most}` : t`Optional, up to ${most}`}
    >
      <View style={styles.parts}>
        {names.length > 0 && (
          <View style={layout.row}>
            {Array.from({ length: most }, (_, index) => (
              <View key={names[index] ?? index} style={layout.fill}>
                {index < names.length && (
                  <Thumbnail name={names[index]} position={index + 1} isLocked={work !== null} />
                )}
              </View>
            ))}
          </View>
        )}
        {names.length < most && (
          <Button
            icon="image-plus"
            label={t`Add screenshot`}
            busy={work === 'adding'}
            disabled={work === 'sending'}
            onPress={() => run(() => dispatch(addScreenshots()))}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  parts: { gap: 8 },
  thumbnail: { borderWidth: 1, borderColor: colors.edge, borderRadius: RADIUS, backgroundColor: colors.paper },
  frame: { height: 136, padding: 4, alignItems: 'center', justifyContent: 'center' },
  picture: { width: '100%', height: '100%' },
  remove: { position: 'absolute', top: 0, right: 0, width: TOUCH, height: TOUCH, alignItems: 'flex-end' },
  cross: { padding: 5, borderBottomLeftRadius: RADIUS, backgroundColor: colors.band },
}));
