import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';

interface Props {
  title: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A cobalt caption whose rule runs to the margin and ends in a dimension tick. */
export function Section({ title, style, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <Text variant="caption" tone="cobalt" level={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
        <View style={styles.tick} />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  section: { gap: 12 },
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, marginRight: 8, fontWeight: '700', letterSpacing: 0.4 },
  rule: { flexGrow: 1, minWidth: 16, height: 1, backgroundColor: colours.cobalt },
  tick: { width: 1, height: 11, backgroundColor: colours.cobalt, transform: [{ rotate: '40deg' }] },
}));
