import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './header';
import { PageTitle } from './page-title';
import { SIZE, themedStyles } from './theme';

interface Props {
  /** Names the page, and heads it unless `header` is given. */
  title: string;
  header?: ReactNode;
  /** The root of a tab: a large title, no way back, and the tab bar below it. */
  tab?: boolean;
  /** `scroll` is a padded column that scrolls; `column` is bare, for a list; `wide` fills the window. */
  layout?: 'scroll' | 'column' | 'wide';
  /** The main action. It stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, header, tab, layout = 'scroll', footer, children }: Props) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: tab ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <View role="main" style={[styles.screen, safeArea]}>
      {Platform.OS === 'web' && <PageTitle title={title} />}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, layout !== 'wide' && styles.column]}>
        {header ?? <Header title={title} large={tab} />}
        {layout === 'scroll' ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={styles.rule}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.paper },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  content: { flexGrow: 1, gap: 24, padding: SIZE.margin },
  rule: { borderTopWidth: 1, borderColor: colours.hairline },
  footer: { gap: 8, paddingHorizontal: SIZE.margin, paddingVertical: 12 },
}));
