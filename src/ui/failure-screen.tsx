import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from './announce';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { useTitleEffect } from './page-title';
import { themedStyles } from './theme';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Takes the place of the whole app, so it uses none of the app's providers. */
export function FailureScreen({ title, message, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const nameTab = useTitleEffect(title);
  useEffect(nameTab, [nameTab]);
  useAnnouncement(title);
  return (
    <ScrollView
      role="main"
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmptyState icon="warning" title={title} message={message} level={1}>
        <Button variant="primary" label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { backgroundColor: colours.paper },
  content: { flexGrow: 1 },
}));
