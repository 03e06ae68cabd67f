import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SeatList } from './seat-list';
import { useSavedList } from './use-saved-list';

export function MySeatsScreen() {
  const { t } = useTranslation(['saved', 'common']);
  const { seats, failure } = useSavedList();
  if (seats?.length) return <SeatList seats={seats} />;

  return (
    <Screen tab title={t('common:tabs.my-seats')}>
      {failure && <EmptyState icon="warning" title={t('unavailable')} message={failure} />}
      {seats && (
        <EmptyState icon="bookmark" title={t('empty.title')} message={t('empty.message')}>
          <Button variant="primary" label={t('common:goToVenues')} onPress={() => router.navigate('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
