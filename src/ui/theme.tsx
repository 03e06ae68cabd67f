import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const LIGHT = {
  paper: '#ffffff',
  wash: '#f1f5fd',
  tint: '#dbe5fb',
  hairline: '#c5d2ee',
  ink: '#0b1b42',
  inkSoft: '#4c5c85',
  cobalt: '#1442d6',
  onCobalt: '#ffffff',
  marker: '#d1350f',
  danger: '#b3122c',
  caution: '#7a5200',
  scrim: '#08163380',
};

export type Tone = keyof typeof LIGHT;
export type Palette = Record<Tone, string>;

const DARK: Palette = {
  paper: '#081633',
  wash: '#0f2248',
  tint: '#1b356b',
  hairline: '#2a457f',
  ink: '#f1f5ff',
  inkSoft: '#a8b9e0',
  cobalt: '#8fb2ff',
  onCobalt: '#081633',
  marker: '#ff9270',
  danger: '#ff9aa8',
  caution: '#ffd479',
  scrim: '#02071599',
};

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
