import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '@/ui/failure-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <FailureScreen title={t('crashed.title')} message={t('crashed.message')} onRetry={() => void retry()} />
  );
}
