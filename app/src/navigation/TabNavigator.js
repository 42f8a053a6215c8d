import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useReminderNavigation } from './useReminderNavigation';

const Tab = createBottomTabNavigator();

const TAB_SCREENS = {
  Home: () => require('../screens/home/HomeScreen').HomeScreen,
  Explore: () => require('../screens/explore/ExploreScreen').ExploreScreen,
  Series: () => require('../screens/series/SeriesListScreen').SeriesListScreen,
  Progress: () => require('../screens/progress/ProgressScreen').ProgressScreen,
};

export function TabNavigator() {
  useReminderNavigation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_SCREENS).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
