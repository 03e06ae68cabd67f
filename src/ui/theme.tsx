import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from '@/domain/palette';

/** In points. `touch` is the least that a thumb can hit, and `column` the widest that a list or form grows. */
export const SIZE = { margin: 16, radius: 2, touch: 44, column: 560, sidePanel: 360 };

const THEMES = { light: { dark: false, colours: LIGHT }, dark: { dark: true, colours: DARK } };

const DarkForced = createContext(false);

/** Keeps the dark palette in both themes, for whatever lies over the 3D view. */
export function ForceDark({ children }: { children: ReactNode }) {
  return <DarkForced value>{children}</DarkForced>;
}

export const useIsDarkForced = () => useContext(DarkForced);

export function useTheme() {
  const scheme = useColorScheme();
  return useIsDarkForced() || scheme === 'dark' ? THEMES.dark : THEMES.light;
}

/** Makes a hook that gives the current theme's style sheet. Both sheets are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesOf: (colours: Palette) => Styles,
) {
  const light = StyleSheet.create(stylesOf(LIGHT));
  const dark = StyleSheet.create(stylesOf(DARK));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
