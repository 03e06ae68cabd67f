import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Names the browser's tab after the screen in front. */
export function PageTitle({ title }: { title: string }) {
  const appName = useTranslation().t('appName');
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} – ${appName}`;
    }, [title, appName]),
  );
  return null;
}
