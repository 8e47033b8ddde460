import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CostingScreen } from '@/screens/costing/CostingScreen';
import { DecisionsScreen } from '@/screens/decisions/DecisionsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MonthsScreen } from '@/screens/months/MonthsScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Costing" component={CostingScreen} />
      <Tabs.Screen name="Decisions" component={DecisionsScreen} />
      <Tabs.Screen name="Months" component={MonthsScreen} />
    </Tabs.Navigator>
  );
}
