import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/ui/announce';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';

/** Pasted text that waits for its venue. */
export function HeldText({ text, onDiscard }: { text: string; onDiscard: () => void }) {
  const { t } = useTranslation('venues');
  const styles = useStyles();
  useAnnouncement(t('whichVenue'));
  return (
    <View style={styles.held}>
      <Icon name="paste" />
      <View role="alert" aria-live="polite" style={styles.words}>
        <Text variant="label">{t('whichVenue')}</Text>
        <Text variant="caption" numberOfLines={2}>
          {text.trim().replace(/\s+/g, ' ')}
        </Text>
      </View>
      <IconButton icon="close" label={t('discard')} onPress={onDiscard} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  held: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.cobalt,
    backgroundColor: colours.tint,
  },
  words: { flex: 1, paddingVertical: 8 },
}));
