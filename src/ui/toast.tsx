import { createContext, Fragment, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from './announce';
import { Text } from './text';
import { ForceDark, SIZE, themedStyles, useIsDarkForced } from './theme';
import { Touchable } from './touchable';

const SHOWN_MS = { plain: 3500, withAction: 7000 };

/** Enough to clear a main button above the tab bar. */
const LIFT = 140;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A toast is drawn against the palette of the screen that raised it, and the view is dark in both themes. */
type RaisedToast = Toast & { isOnDark: boolean };

const ShowToast = createContext<((toast: RaisedToast) => void) | null>(null);

/** Gives a function that shows a short message, in place of any earlier one. */
export function useToast() {
  const show = useContext(ShowToast);
  const isOnDark = useIsDarkForced();
  if (!show) throw new Error('useToast needs a ToastProvider');
  return useCallback((toast: Toast) => show({ ...toast, isOnDark }), [show, isOnDark]);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<RaisedToast | null>(null);
  const Palette = toast?.isOnDark ? ForceDark : Fragment;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToast value={setToast}>
      {children}
      <View role="status" aria-live="polite" style={[styles.place, { bottom: insets.bottom + LIFT }]}>
        {toast && (
          <Palette>
            <ToastBar {...toast} onDismiss={() => setToast(null)} />
          </Palette>
        )}
      </View>
    </ShowToast>
  );
}

function ToastBar({ message, action, onDismiss }: Toast & { onDismiss: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Text tone="paper" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
          pressedStyle={styles.pressed}
        >
          <Text variant="label" tone="paper" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  place: {
    position: 'absolute',
    left: SIZE.margin,
    right: SIZE.margin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZE.column - 2 * SIZE.margin,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: SIZE.radius,
    // It can outlast its screen, and would vanish on one of its own colour.
    borderWidth: 1,
    borderColor: colours.inkSoft,
    backgroundColor: colours.ink,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12, pointerEvents: 'none' },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 16 },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { backgroundColor: colours.inkSoft },
}));
