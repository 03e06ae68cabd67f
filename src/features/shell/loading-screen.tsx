import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '@/ui/screen';
import { useTheme } from '@/ui/theme';

/** Stands in for a screen while its venue is read. */
export function LoadingScreen({ title }: { title?: string }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <Screen title={title ?? t('loading')}>
      <ActivityIndicator aria-label={t('loading')} color={colours.cobalt} style={styles.fill} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
