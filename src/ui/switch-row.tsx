import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={hint ? `${label} ${hint}` : label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="inkSoft">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="check" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: SIZE.radius, borderColor: colours.inkSoft },
  trackOn: { alignItems: 'flex-end', borderColor: colours.cobalt, backgroundColor: colours.cobalt },
  thumb: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.inkSoft,
  },
  thumbOn: { backgroundColor: colours.onCobalt },
}));
