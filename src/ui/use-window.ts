import { useWindowDimensions } from 'react-native';
import { SIZE } from './theme';

const LARGE_FONT_SCALE = 1.2;

/** With large text, what usually shares a line needs one of its own. */
export const useIsLargeText = () => useWindowDimensions().fontScale > LARGE_FONT_SCALE;

/** In a wide window, controls stand beside the map or the picture instead of under it. */
export function useIsWide() {
  const { width, height } = useWindowDimensions();
  return width > height && width > 1.5 * SIZE.sidePanel;
}
