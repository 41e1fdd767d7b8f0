import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/navigation/routes';
import HomeScreen from '@screens/home/HomeScreen';
import MenuScreen from '@screens/menu/MenuScreen';
import NoticesScreen from '@screens/notices/NoticesScreen';
import ScanScreen from '@screens/pay/ScanScreen';
import ShopsScreen from '@screens/shops/ShopsScreen';

import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export default function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Shops" component={ShopsScreen} />
      <Tabs.Screen name="Pay" component={ScanScreen} />
      <Tabs.Screen name="Notices" component={NoticesScreen} />
      <Tabs.Screen name="Menu" component={MenuScreen} />
    </Tabs.Navigator>
  );
}
