import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE, themedStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. It should contain the visible words, so that voice control finds it. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual tint. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** React Native Web presses only buttons on Space, but people expect it of radios and switches too. */
const spaceKeyFor = (onPress: () => void) => ({
  onKeyDownCapture(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

/** The base of every control: a label, a role, a thumb-sized target, and pressed and focused states. */
export function Touchable({ label, role = 'button', style, pressedStyle, onPress, ...rest }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && !rest.disabled && spaceKeyFor(onPress))}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  // With no width of its own, the outline shows only as the browser's keyboard focus ring.
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch, outlineColor: colours.marker, outlineOffset: -2 },
  pressed: { backgroundColor: colours.tint },
}));
