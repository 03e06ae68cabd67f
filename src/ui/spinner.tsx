import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export function Spinner({ label, style }: { label: string; style?: StyleProp<ViewStyle> }) {
  const { cobalt } = useTheme().colours;
  // The phone's indicator ignores `aria-label`.
  return <ActivityIndicator accessible accessibilityLabel={label} color={cobalt} style={style} />;
}
