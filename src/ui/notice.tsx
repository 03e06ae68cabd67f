import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon } from './icon';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';

interface Props {
  message: string;
  /** `danger` is spoken as soon as it appears. */
  tone?: 'info' | 'caution' | 'danger';
  style?: StyleProp<ViewStyle>;
  /** Buttons that offer a way on. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'info', style, children }: Props) {
  const styles = useStyles();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View style={[styles.notice, urgent && styles.urgent, style]}>
      <View role={urgent ? 'alert' : undefined} aria-live="polite" style={styles.line}>
        <Icon
          name={tone === 'info' ? 'info' : 'warning'}
          tone={tone === 'info' ? 'cobalt' : tone}
          size={20}
        />
        <Text tone={tone === 'info' ? 'ink' : tone} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  notice: {
    gap: 8,
    padding: 12,
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.hairline,
    backgroundColor: colours.wash,
  },
  urgent: { borderColor: colours.danger },
  line: { flexDirection: 'row', gap: 8 },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
}));
