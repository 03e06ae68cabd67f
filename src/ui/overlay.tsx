import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './theme';
import { ToastProvider } from './toast';

interface Props {
  label: string;
  onClose: () => void;
  /** Leaves what is behind undimmed. */
  clear?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer above the keyboard. A tap outside, Android's back button and Escape all close it. */
export function Overlay({ label, onClose, clear, style, children }: Props) {
  const { colours } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal covers the app's toasts, so the parts inside it have their own. */}
      <ToastProvider>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.layer, style]}
        >
          {children}
          {/* Last in order, so that a browser's focus trap starts on a real control. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.backdrop, !clear && { backgroundColor: colours.scrim }]}
          />
        </KeyboardAvoidingView>
      </ToastProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, alignItems: 'center' }, backdrop: { zIndex: -1 } });
