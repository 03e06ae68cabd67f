import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useFigureFace } from './figure-font';
import type { Tone } from '@/domain/palette';
import { useTheme } from './theme';

const VARIANTS = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  figure: { fontSize: 28, lineHeight: 30 },
  figureSmall: { fontSize: 19, lineHeight: 24 },
});

/** How far the system's text size is followed. */
const MOST_SCALE = { usual: 2, confined: 1.4 };

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
  /** In a bar or a narrow cell, where larger text would crowd out the rest of the screen. */
  confined?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', level, confined, style, ...rest }: Props) {
  const { colours } = useTheme();
  const figureFace = useFigureFace();
  return (
    <NativeText
      maxFontSizeMultiplier={confined ? MOST_SCALE.confined : MOST_SCALE.usual}
      {...(level && { role: 'heading', 'aria-level': level })}
      // Unlike a view, a phone's text ignores `aria-live`.
      accessibilityLiveRegion={rest['aria-live'] && 'polite'}
      {...rest}
      style={[VARIANTS[variant], variant.startsWith('figure') && figureFace, { color: colours[tone] }, style]}
    />
  );
}
