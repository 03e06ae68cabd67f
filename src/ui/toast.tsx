import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from './announce';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';
import { Touchable } from './touchable';

const SHOWN_MS = { plain: 3500, withAction: 7000 };

/** Enough to clear a main button above the tab bar. */
const LIFT = 140;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ShowToast = createContext<((toast: Toast) => void) | null>(null);

/** Gives a function that shows a short message, in place of any earlier one. */
export function useToast() {
  const show = useContext(ShowToast);
  if (!show) throw new Error('useToast needs a ToastProvider');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const action = toast?.action;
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
          <View style={styles.toast}>
            <Text tone="paper" style={styles.message}>
              {toast.message}
            </Text>
            {action && (
              <Touchable
                label={action.label}
                onPress={() => {
                  setToast(null);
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
        )}
      </View>
    </ShowToast>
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
    // The light theme's toast would vanish on the dark 3D screen without it.
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.ink,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12, pointerEvents: 'none' },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 16 },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { backgroundColor: colours.inkSoft },
}));
