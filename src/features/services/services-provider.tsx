import { i18n } from '@/i18n/i18n';
import { AnotherTabError } from '@/platform/databases';
import { keepOffline } from '@/platform/web-release';
import { themedStyles } from '@/ui/theme';
import { useToast } from '@/ui/toast';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StartFailure, type StartFault } from './start-failure';
import { openStores, StoresContext, type Stores } from './stores';
import { useServices } from './use-services';

void preventAutoHideAsync();

/**
 * Opens both databases. Its children mount at once, so that the 3D page starts meanwhile, but stay covered:
 * until the settings are read they may be in the wrong language.
 */
export function ServicesProvider({ children }: { children: ReactNode }) {
  const adapters = useServices();
  const styles = useStyles();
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

  return (
    <StoresContext value={stores}>
      {/* A navigator that unmounted would reset the address, and Retry would lose the link. */}
      <View style={fault ? styles.hidden : styles.app}>{children}</View>
      {fault ? <StartFailure fault={fault} /> : !stores && <View testID="starting" style={styles.cover} />}
    </StoresContext>
  );
}

const useStyles = themedStyles((colours) => ({
  app: { flex: 1 },
  hidden: { display: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colours.paper },
}));
