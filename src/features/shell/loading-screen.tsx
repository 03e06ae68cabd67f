import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/ui/screen';
import { Spinner } from '@/ui/spinner';

/** Stands in for a screen while its venue is read. */
export function LoadingScreen({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title ?? t('loading')}>
      <Spinner label={t('loading')} style={styles.fill} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
