import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { useIsWide } from '../hooks/ui/useIsWide';
import { AlertsTab } from '../screens/alerts/AlertsTab';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { ReleasesScreen } from '../screens/releases/ReleasesScreen';
import { WorkTab } from '../screens/work/WorkTab';
import { COLUMN } from '../theme/tokens';
import { fontFamily } from '../theme/type';
import { useTheme } from '../theme/useTheme';

const Tab = createBottomTabNavigator();

export const TABS = [
  // With no path its address would be /app, outside the service worker's and the manifest's scope.
  { name: 'Dashboard', path: 'dashboard', icon: 'grid', screen: () => DashboardScreen },
  { name: 'Alerts', path: 'alerts', icon: 'notifications', screen: () => AlertsTab },
  { name: 'Work', path: 'work', icon: 'checkbox', screen: () => WorkTab },
  { name: 'Releases', path: 'releases', icon: 'rocket', screen: () => ReleasesScreen },
  { name: 'Insights', path: 'insights', icon: 'stats-chart', screen: () => InsightsScreen },
];

const tabOptions = ({ name, icon }) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      size={24}
      color={focused ? 'text' : 'secondary'}
    />
  ),
});

const railOptions = (colors) => ({
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarActiveBackgroundColor: colors.inset,
  tabBarStyle: { paddingStart: 6, paddingEnd: 6 },
  tabBarItemStyle: { width: 76 },
});

export function Tabs() {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const besideColumn = Math.max(left, right, (width - COLUMN.maxWidth) / 2);
  const isRail = useIsWide('desk');
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        // A fifth of a phone's width has no room for larger text.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: 62 + bottom, paddingTop: 4, paddingHorizontal: besideColumn },
        tabBarLabelStyle: {
          fontFamily: fontFamily(600),
          fontSize: 11,
          lineHeight: 15,
          // "Dashboard" needs the tab's padding too on the narrowest phones.
          marginHorizontal: -5,
          maxWidth: COLUMN.maxWidth / TABS.length,
        },
        ...(isRail && railOptions(colors)),
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          getComponent={tab.screen}
          options={tabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}
