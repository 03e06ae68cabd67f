import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { Tone } from '@/domain/palette';
import { SIZE, themedStyles, useTheme } from './theme';
import { Touchable } from './touchable';

const TONES = {
  primary: 'onCobalt',
  outline: 'cobalt',
  plain: 'cobalt',
  danger: 'danger',
} satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({ variant = 'outline', icon, disabled, busy, style, ...rest }: ButtonProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const tone = disabled ? 'inkSoft' : TONES[variant];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant], disabled && variant !== 'plain' && styles.disabled, style]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text variant="label" tone={tone} style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: SIZE.radius,
    borderWidth: 1,
  },
  primary: { minHeight: 48, backgroundColor: colours.cobalt, borderColor: colours.cobalt },
  primaryPressed: { backgroundColor: colours.ink, borderColor: colours.ink },
  outline: { borderColor: colours.cobalt },
  plain: { borderColor: 'transparent' },
  danger: { borderColor: colours.danger },
  disabled: { backgroundColor: colours.wash, borderColor: colours.hairline },
  label: { flexShrink: 1, textAlign: 'center' },
}));
