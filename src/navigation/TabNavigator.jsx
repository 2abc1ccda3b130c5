import profileIcon from '@iconify-icons/mdi/account-circle';
import planIcon from '@iconify-icons/mdi/calendar-week';
import feedIcon from '@iconify-icons/mdi/home-variant';
import horsesIcon from '@iconify-icons/mdi/horse-variant';
import recordIcon from '@iconify-icons/mdi/record-circle-outline';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { RideBarLayout } from '../components/ride/RideBar';
import { useServices, useUserRuntime } from '../runtime/contexts';
import { createThemedStyles, useTheme } from '../theme';
import { signedInRoutes } from './routes';
import { RouteStack } from './RouteStack';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = {
  Feed: feedIcon,
  Plan: planIcon,
  Record: recordIcon,
  Horses: horsesIcon,
  Profile: profileIcon,
};

const TABS = Object.entries(TAB_ICONS).map(([name, icon]) => {
  const routes = [
    signedInRoutes.find(route => route.name === name),
    ...signedInRoutes.filter(route => route.hasTabBar),
  ];
  return {
    name,
    TabStack: () => <RouteStack routes={routes} />,
    renderIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'onFill' : 'tabBarInactive'} />,
  };
});

const renderRideBarLayout = ({ children }) => <RideBarLayout>{children}</RideBarLayout>;

function TabBarBackground() {
  const styles = useStyles();
  const { BlurView } = useServices().views;
  return (
    <>
      <BlurView style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
    </>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const hasUnsavedRide = useUserRuntime().recorder.store.getState().status !== 'idle';
  return (
    <Tabs.Navigator
      initialRouteName={hasUnsavedRide ? 'RecordTab' : 'FeedTab'}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.onFill,
        tabBarInactiveTintColor: colors.tabBarInactive,
        tabBarAllowFontScaling: false,
        tabBarBackground: () => <TabBarBackground />,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      {TABS.map(({ name, TabStack, renderIcon }) => (
        <Tabs.Screen
          key={name}
          name={`${name}Tab`}
          component={TabStack}
          layout={name === 'Record' ? undefined : renderRideBarLayout}
          options={{ title: t(`common.tabs.${name}`), tabBarIcon: renderIcon }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabBar: { position: 'absolute', paddingTop: 2, borderTopWidth: 0 },
  tint: { backgroundColor: colors.tabBar },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '600' },
}));
