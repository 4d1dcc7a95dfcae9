import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { TabBarEdge } from '@/components/layout/screen-context';
import { useIsTablet } from '@/lib/theme';
import { useAlerts } from '@/modules/transcripts/data/useAlerts';

import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const tab = (title: string, icon: IconName) => ({
  title,
  tabBarIcon: ({ focused, size }: { focused: boolean; size: number }) => (
    <Icon name={icon} size={size} color={focused ? 'green' : 'muted'} />
  ),
});

export function DashboardTabs() {
  const { t } = useTranslation('dashboard');
  const rail = useIsTablet();
  const edge = rail ? 'left' : 'bottom';
  const insets = useSafeAreaInsets();
  const count = useAlerts().data?.length ?? 0;
  const alertBadge = count > 0 && {
    tabBarBadge: count,
    tabBarAccessibilityLabel: t('childrenWithAlerts', { count }),
  };

  return (
    <TabBarEdge value={edge}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: edge }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <TabBar {...props} insets={insets} rail={rail} />}
      >
        <Tabs.Screen name="index" options={{ ...tab(t('children'), 'users'), ...alertBadge }} />
        <Tabs.Screen name="sessions" options={tab(t('sessions'), 'message-circle')} />
        <Tabs.Screen name="summary" options={tab(t('summary'), 'pie-chart')} />
        <Tabs.Screen name="settings" options={tab(t('settings'), 'settings')} />
      </Tabs>
    </TabBarEdge>
  );
}
