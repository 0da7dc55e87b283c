import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import CrashGuard from '../components/common/CrashGuard';
import { useWarmUp } from '../hooks/useWarmUp';
import { useWords } from '../hooks/useWords';
import HealthScreen from '../screens/HealthScreen';
import EraseDataScreen from '../screens/EraseDataScreen';
import InventoryScreen from '../screens/InventoryScreen';
import ItemEditorScreen from '../screens/ItemEditorScreen';
import ListScreen from '../screens/ListScreen';
import LogScreen from '../screens/LogScreen';
import MealEditorScreen from '../screens/MealEditorScreen';
import MoreScreen from '../screens/MoreScreen';
import PastedListScreen from '../screens/PastedListScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PlanScreen from '../screens/PlanScreen';
import ReceiptScanScreen from '../screens/ReceiptScanScreen';
import RecipeScreen from '../screens/RecipeScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TodayScreen from '../screens/TodayScreen';
import WeightScreen from '../screens/WeightScreen';
import { watchEntitlement } from '../store/entitlement';
import { watchHealthWrites } from '../store/healthLink';
import { watchReminderTaps } from '../store/reminders';
import { closeSheet } from '../store/sheet';
import { goBack, goToTab, navigatorRef } from '../utils/navigate';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

// Back is a swipe from the edge only, or dragging a slider to the right could leave the screen.
const STACKED = { ...NO_HEADER, fullScreenGestureEnabled: false };

const guarded = ({ children }) => <CrashGuard onReset={goBack}>{children}</CrashGuard>;

const Tabs = () => (
  <Tab.Navigator
    screenOptions={NO_HEADER}
    screenLayout={guarded}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Inventory" component={InventoryScreen} />
    <Tab.Screen name="List" component={ListScreen} />
    <Tab.Screen name="Log" component={LogScreen} />
    <Tab.Screen name="More" component={MoreScreen} />
  </Tab.Navigator>
);

const showReminded = (reminded) => {
  closeSheet();
  goToTab('Inventory', { reminded });
};

const Screens = () => {
  const t = useWords();
  const [isReady, setReady] = useState(false);
  useEffect(() => (isReady ? watchReminderTaps(showReminded) : undefined), [isReady]);
  useWarmUp(isReady);
  useEffect(() => watchEntitlement(), []);
  useEffect(() => watchHealthWrites(), []);

  return (
    <NavigationContainer
      ref={navigatorRef}
      onReady={() => setReady(true)}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={STACKED} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Recipe" component={RecipeScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="PastedList" component={PastedListScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Health" component={HealthScreen} />
        <Stack.Screen name="Weight" component={WeightScreen} />
        <Stack.Screen name="ReceiptScan" component={ReceiptScanScreen} />
        <Stack.Screen name="MealEditor" component={MealEditorScreen} />
        <Stack.Screen name="EraseData" component={EraseDataScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Screens;
