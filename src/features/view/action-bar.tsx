import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  onCrowd: () => void;
  /** Null where there is no picture to share. */
  onShare: (() => void) | null;
  onSave: () => void;
}

export function ActionBar({ onCrowd, onShare, onSave }: Props) {
  const { t } = useTranslation('view');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Tool icon="crowd" label={t('crowd.title')} onPress={onCrowd} />
      {onShare && <Tool icon="share" label={t('share')} onPress={onShare} />}
      <Button variant="primary" label={t('save')} onPress={onSave} style={styles.save} />
    </View>
  );
}

function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().tool}>
      <Icon name={icon} size={20} />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tool: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.hairline,
  },
  save: { flexGrow: 3, flexShrink: 1, paddingHorizontal: 8 },
}));
