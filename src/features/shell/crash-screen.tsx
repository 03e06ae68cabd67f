import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { themedStyles } from '@/ui/theme';

/** Replaces the whole app after an uncaught error, so it uses none of the app's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <View role="main" style={useStyles().screen}>
      <EmptyState icon="warning" title={t('crashed.title')} message={t('crashed.message')}>
        <Button variant="primary" label={t('retry')} onPress={() => void retry()} />
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({ screen: { flex: 1, backgroundColor: colours.paper } }));
