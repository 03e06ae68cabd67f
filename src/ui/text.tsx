import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useFigureFace } from './figure-font';
import { useTheme, type Tone } from './theme';

const VARIANTS = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  figure: { fontSize: 28, lineHeight: 30 },
  figureSmall: { fontSize: 19, lineHeight: 24 },
});

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', level, style, ...rest }: Props) {
  const { colours } = useTheme();
  const figureFace = useFigureFace();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      // Unlike a view, a phone's text ignores `aria-live`.
      accessibilityLiveRegion={rest['aria-live'] && 'polite'}
      {...rest}
      style={[VARIANTS[variant], variant.startsWith('figure') && figureFace, { color: colours[tone] }, style]}
    />
  );
}
