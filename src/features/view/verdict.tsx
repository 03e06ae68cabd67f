import { View } from 'react-native';
import { useAnnouncement } from '@/ui/announce';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';

/** What a sheet's settings come to, in words. */
export function Verdict({ words }: { words: string }) {
  const styles = useStyles();
  useAnnouncement(words);
  return (
    <View style={styles.verdict}>
      <Icon name="eye" size={20} />
      <Text testID="verdict" variant="label" aria-live="polite" confined style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZE.margin,
    paddingVertical: 8,
    backgroundColor: colours.tint,
  },
  words: { flex: 1 },
}));
