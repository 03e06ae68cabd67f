import { Platform, type TextProps } from 'react-native';

/** Keeps a figure in a narrow cell from breaking mid-number at large text sizes. A browser would cut it instead. */
export const SHRINK_TO_FIT: TextProps =
  Platform.OS === 'web' ? {} : { numberOfLines: 1, adjustsFontSizeToFit: true };
