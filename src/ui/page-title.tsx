import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Gives an effect that names the browser's tab. */
export function useTitleEffect(title: string) {
  const appName = useTranslation().t('appName');
  return useCallback(() => {
    if (Platform.OS === 'web') document.title = `${title} – ${appName}`;
  }, [title, appName]);
}

/** Names the browser's tab after the screen in front. */
export function PageTitle({ title }: { title: string }) {
  useFocusEffect(useTitleEffect(title));
  return null;
}
