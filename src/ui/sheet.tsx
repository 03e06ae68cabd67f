import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Easing, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';
import { useIsWide } from './use-window';

const RISE = { points: 48, ms: 160 };

interface Props {
  title: string;
  onClose: () => void;
  /** Holds the sheet to this height and leaves the rest of the screen undimmed, to be watched as it changes. */
  peekHeight?: number;

  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  /** Stays in view below it, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What a screen tells a sheet that leaves it in view. */
export type PeekProps = Pick<Props, 'peekHeight' | 'onClose'>;

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, peekHeight, pinned, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useRise();
  const isDocked = useIsWide() && peekHeight !== undefined;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      clear={peekHeight !== undefined}
      style={[styles.overlay, { paddingTop: insets.top + 24 }]}
    >
      <Animated.View
        style={[
          styles.sheet,
          isDocked && [styles.docked, { marginRight: insets.right }],
          { height: peekHeight, paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <Text variant="heading" level={2} confined style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        {pinned}
        <ScrollView
          // Lets the keyboard scroll a sheet that holds only text.
          tabIndex={Platform.select({ web: 0 })}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

function useRise() {
  const [offset] = useState(() => new Animated.Value(RISE.points));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : RISE.ms,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [offset]);
  return offset;
}

const useStyles = themedStyles((colours) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    borderTopWidth: 2,
    borderColor: colours.cobalt,
    backgroundColor: colours.paper,
  },
  docked: { width: SIZE.sidePanel, alignSelf: 'flex-end' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZE.margin,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  title: { flex: 1, paddingVertical: 12 },
  content: { gap: 12, padding: SIZE.margin },
  footer: {
    gap: 8,
    paddingHorizontal: SIZE.margin,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
}));
