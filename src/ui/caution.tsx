import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

/** A warning within a row, where a Notice would be too large. */
export function Caution({ message }: { message: string }) {
  return (
    <View style={styles.line}>
      <Icon name="warning" tone="caution" size={16} />
      <Text variant="caption" tone="caution" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  message: { flex: 1, fontWeight: '700' },
});
