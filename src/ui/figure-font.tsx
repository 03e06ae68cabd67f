import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { createContext, useContext, type ReactNode } from 'react';
import { Platform } from 'react-native';

interface Face {
  fontFamily?: string;
  fontWeight?: '600';
}

const SYSTEM_FACE: Face = { fontWeight: '600' };

// The face has no Japanese. Phones fall back to the system's by themselves; a browser would pick a serif.
const BARLOW_FACE: Face = {
  fontFamily: Platform.select({ web: 'Figures, System', default: 'Figures' }),
};

const FigureFace = createContext(SYSTEM_FACE);

/** Figures are set in the system face until theirs has loaded, so the first paint never waits for it. */
export function FigureFontProvider({ children }: { children: ReactNode }) {
  const [loaded] = useFonts({ Figures: BarlowSemiCondensed_600SemiBold });
  return <FigureFace value={loaded ? BARLOW_FACE : SYSTEM_FACE}>{children}</FigureFace>;
}

export const useFigureFace = () => useContext(FigureFace);
