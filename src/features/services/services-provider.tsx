import { i18n } from '@/i18n/i18n';
import { AnotherTabError } from '@/platform/databases';
import { keepOffline } from '@/platform/web-release';
import { useToast } from '@/ui/toast';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { StartFailure, type StartFault } from './start-failure';
import { openStores, StoresContext, type Stores } from './stores';
import { useServices } from './use-services';

void preventAutoHideAsync();

/**
 * Opens the user's data and the venue list. Its children mount at once, so that the 3D page starts meanwhile, but stay hidden:
 * until the settings are read they may be in the wrong language, and could not store what is typed.
 */
export function ServicesProvider({ children }: { children: ReactNode }) {
  const adapters = useServices();
  const toast = useToast();
  const [stores, setStores] = useState<Stores | null>(null);
  const [fault, setFault] = useState<StartFault | null>(null);

  // A layout effect does not wait for the first paint.
  useLayoutEffect(() => {
    openStores(adapters)
      .then(setStores, (error: unknown) =>
        setFault(error instanceof AnotherTabError ? 'anotherTab' : 'noStorage'),
      )
      .finally(hide);
  }, [adapters]);

  useEffect(() => {
    if (!stores) return;
    keepOffline((onPress) =>
      toast({
        message: i18n.t('services:update.ready'),
        action: { label: i18n.t('services:update.action'), onPress },
      }),
    );
  }, [stores, toast]);

  const phase = stores ? 'ready' : fault ? 'failed' : 'starting';
  return (
    <StoresContext value={stores}>
      {/* A navigator that unmounted would reset the address, and Retry would lose the link. */}
      <View testID={phase} style={[styles.ready, styles[phase]]}>
        {children}
      </View>
      {fault && <StartFailure fault={fault} />}
    </StoresContext>
  );
}

const styles = StyleSheet.create({
  ready: { flex: 1 },
  // On a phone the splash screen does this.
  starting: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
  failed: { display: 'none' },
});
