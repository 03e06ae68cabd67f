import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message, id }: { message: string; id?: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="warning" tone="danger" size={16} />
      <Text id={id} variant="caption" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ error: { flexDirection: 'row', gap: 4 }, message: { flex: 1 } });
