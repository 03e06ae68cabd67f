import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useFieldBox } from './field-box';
import { FieldError } from './field-error';
import { useFigureFace } from './figure-font';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SIZE, themedStyles, useTheme } from './theme';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where an icon or a neighbour already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Turns it red where the message is shown elsewhere. */
  invalid?: boolean;
  /** Sets the value in the figures' face. */
  figures?: boolean;
  icon?: IconName;
  /** A unit or a button, inside the box. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: Props) {
  const {
    label,
    hideLabel,
    hint,
    error,
    invalid = !!error,
    figures,
    icon,
    trailing,
    style,
    ...input
  } = props;
  const styles = useStyles();
  const field = useFieldBox();
  const { colours, dark } = useTheme();
  const figureFace = useFigureFace();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="caption" tone={invalid ? 'danger' : 'inkSoft'}>
          {label}
        </Text>
      )}
      <View style={[field.box, focused && field.focused, invalid && field.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="inkSoft" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colours.inkSoft}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            figures && [styles.figures, figureFace],
            !!trailing && styles.beforeTrailing,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError id={noteId} message={error} />
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption" tone="inkSoft">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 4 },
  icon: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingHorizontal: 12,
    paddingVertical: 8,
    // Safari zooms the page in on a field with smaller text.
    fontSize: 16,
    color: colours.ink,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, maxHeight: 160, textAlignVertical: 'top' },
  figures: { fontSize: 20 },
  beforeTrailing: { paddingRight: 0 },
}));
