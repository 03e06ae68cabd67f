import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { themedStyles } from '@/ui/theme';
import { reloadAppAsync } from 'expo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export type StartFault = 'anotherTab' | 'noStorage';

/** Retry starts the app afresh, because expo-sqlite's web worker never recovers from a failed start. */
export function StartFailure({ fault }: { fault: StartFault }) {
  const { t } = useTranslation(['services', 'common']);
  return (
    <View role="main" style={useStyles().screen}>
      <EmptyState icon="warning" title={t(`${fault}.title`)} message={t(`${fault}.message`)}>
        <Button variant="primary" label={t('common:retry')} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({ screen: { flex: 1, backgroundColor: colours.paper } }));
