import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  /** 1 where no header stands above it. */
  level?: 1 | 2;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, level = 2, children }: Props) {
  const { colours } = useTheme();
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.mark}>
        <Svg width={112} height={112} style={StyleSheet.absoluteFill}>
          <Path d="M56 0v112M0 56h112" stroke={colours.hairline} strokeDasharray="10 3 2 3" />
          <Circle cx={56} cy={56} r={36} fill={colours.wash} stroke={colours.cobalt} />
        </Svg>
        <View>
          <Icon name={icon} size={32} />
        </View>
      </View>
      <Text variant="heading" level={level} style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text tone="inkSoft" style={styles.words}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  mark: { width: 112, height: 112, alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
  words: { maxWidth: 360, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: 8, marginTop: 16 },
});
