import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { typography } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export const TAB_BAR_HEIGHT = 58;

const TABS: readonly { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Board', icon: 'view-agenda' },
  { name: 'trip', title: 'Trip', icon: 'bag-suitcase-outline' },
  { name: 'alerts', title: 'Alerts', icon: 'bell-outline' },
  { name: 'settings', title: 'Settings', icon: 'cog-outline' },
];

export function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.small,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={25} color={focused ? 'accentText' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
