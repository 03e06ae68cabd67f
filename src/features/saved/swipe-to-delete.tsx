import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, Platform, View } from 'react-native';

/** In points. A swipe starts once it is clearly sideways, and deletes if it is let go beyond the label. */
const START_AT = 12;
const DELETE_AT = 112;
const SETTLE_MS = 150;

interface Props {
  /** If the row is still there when this resolves, it slides back. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** Gesture Handler's Swipeable would bring Reanimated with it: together 1 MB of script to load at start-up. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  const { panHandlers } = useMemo(() => {
    const slideBack = () =>
      Animated.timing(translateX, {
        toValue: 0,
        duration: SETTLE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start(() => setSwiping(false));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -START_AT && -dx > 2 * Math.abs(dy),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: slideBack,
      onPanResponderRelease: (_, { dx }) => (dx < -DELETE_AT ? void onDelete().then(slideBack) : slideBack()),
    });
  }, [translateX, onDelete]);

  return (
    <View {...panHandlers} style={styles.track}>
      {swiping && (
        <View aria-hidden style={styles.behind}>
          <Icon name="trash" tone="paper" />
          <Text variant="label" tone="paper">
            {t('delete')}
          </Text>
        </View>
      )}
      <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>{children}</Animated.View>
      {/* A browser would take the end of a mouse swipe for a click on the row. */}
      {swiping && <View style={styles.shield} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { overflow: 'hidden', ...Platform.select({ web: { touchAction: 'pan-y', userSelect: 'none' } }) },
  row: { backgroundColor: colours.paper },
  shield: { position: 'absolute', inset: 0 },
  behind: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: 20,
    backgroundColor: colours.danger,
  },
}));
