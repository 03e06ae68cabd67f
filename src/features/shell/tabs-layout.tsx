import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { name: 'index', icon: 'venue' },
  { name: 'my-seats', icon: 'bookmark' },
  { name: 'settings', icon: 'settings' },
] as const;

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

/** In a browser the other tabs only lie behind the one in front, where the Tab key would still reach them. */
function TabScene({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={hidden ? styles.hidden : styles.scene}>{children}</View>;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index].name === name;
          const tone = selected ? 'cobalt' : 'inkSoft';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {selected && <View style={styles.mark} />}
              <Icon name={icon} tone={tone} />
              <Text variant="caption" tone={tone} confined>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  scene: { flex: 1 },
  hidden: { display: 'none' },
  bar: { borderTopWidth: 1, borderColor: colours.hairline, backgroundColor: colours.paper },
  tabs: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  mark: { position: 'absolute', top: -1, width: 56, height: 3, backgroundColor: colours.cobalt },
}));
