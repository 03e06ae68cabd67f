import { View } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';

/** A ruled table of captions and their values. */
export function FactList({ facts }: { facts: { label: string; value: string }[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {facts.map(({ label, value }, index) => (
        <View key={label} accessible role="listitem" style={[styles.fact, index > 0 && styles.ruled]}>
          <Text variant="caption" tone="inkSoft" style={styles.label}>
            {label}
          </Text>
          <Text style={styles.value}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  ruled: { marginTop: 8, paddingTop: 8, borderTopWidth: 1, borderColor: colours.hairline },
  label: { flex: 1 },
  value: { flex: 2 },
}));
