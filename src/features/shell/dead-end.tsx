import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';

interface Props {
  title: string;
  message: string;
  /** A better way on than the venue list, where there is one. */
  children?: ReactNode;
}

/** Where a link ends that cannot be followed. */
export function DeadEnd({ title, message, children }: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={title} header={<Header title={t('appName')} />}>
      <EmptyState icon="warning" title={title} message={message}>
        {children}
        <Button
          variant={children ? 'outline' : 'primary'}
          label={t('goToVenues')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return <DeadEnd title={t('notFound.title')} message={t('notFound.message')} />;
}
