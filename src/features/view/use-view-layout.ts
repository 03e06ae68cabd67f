import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/ui/use-window';

/** The sheets whose effect shows in the picture, and the most height that each can use. */
const SHEET_HEIGHTS = { crowd: 520, binoculars: 340, details: 560 };
export type PeekSheet = keyof typeof SHEET_HEIGHTS;

/** Upright, such a sheet takes at most this much of the window, and the picture makes room. */
const SHEET_SHARE = 0.52;

/** From the top of the window to under the readouts, and to under all the controls. */
const READOUTS_END = 132;
const CONTROLS_END = 340;

const MAP_SIZES = { min: 160, max: 320 };

/** The controls go under the picture in an upright window, and beside it in a wide one. */
export function useViewLayout(sheet: PeekSheet | null) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  if (useIsWide()) {
    const mapSize = Math.min(MAP_SIZES.max, height - CONTROLS_END);
    return {
      isWide: true,
      peekHeight: height - insets.top - READOUTS_END,
      mapSize: mapSize >= MAP_SIZES.min ? mapSize : null,
      coveredHeight: null,
    };
  }

  const peekHeight = sheet ? Math.min(SHEET_HEIGHTS[sheet], Math.round(SHEET_SHARE * height)) : 0;
  return {
    isWide: false,
    peekHeight,
    mapSize: null,
    coveredHeight: sheet && peekHeight - insets.bottom,
  };
}
