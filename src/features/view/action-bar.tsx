import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { ToolButton } from '@/ui/tool-button';

interface Props {
  onCrowd: () => void;
  /** Null where there is no picture to share. */
  onShare: (() => void) | null;
  onSave: () => void;
}

export function ActionBar({ onCrowd, onShare, onSave }: Props) {
  const { t } = useTranslation('view');
  return (
    <View style={styles.bar}>
      <ToolButton icon="crowd" label={t('crowd.title')} onPress={onCrowd} style={styles.tool} />
      {onShare && <ToolButton icon="share" label={t('share')} onPress={onShare} style={styles.tool} />}
      <Button variant="primary" label={t('save')} onPress={onSave} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tool: { flexGrow: 1 },
  save: { flexGrow: 3, flexShrink: 1, paddingHorizontal: 8 },
});
