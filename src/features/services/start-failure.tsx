import { reloadAppAsync } from 'expo';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '@/ui/failure-screen';

export type StartFault = 'anotherTab' | 'noStorage';

/** Retry starts the app afresh, because expo-sqlite's web worker never recovers from a failed start. */
export function StartFailure({ fault }: { fault: StartFault }) {
  const { t } = useTranslation('services');
  return (
    <FailureScreen
      title={t(`${fault}.title`)}
      message={t(`${fault}.message`)}
      onRetry={() => void reloadAppAsync()}
    />
  );
}
