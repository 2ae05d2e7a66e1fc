import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import type { TabRoutes } from './routes';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';
import { getTabEntries } from './tabs';
import { TabScene } from './TabScene';
import { useReminderTaps } from './useReminderTaps';
import { useFeedbackControls } from '../components/feedback/feedbackContext';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { useTranscriptToast } from '../screens/capture/voice/useTranscriptToast';
import { ItemsScreen } from '../screens/items/ItemsScreen';
import { PickScreen } from '../screens/pick/PickScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { useTimerLifecycle } from '../screens/timer/useTimerLifecycle';
import { TodayScreen } from '../screens/today/TodayScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const isWideLayout = useIsWideLayout();
  useReminderTaps();
  useTimerLifecycle();
  useTranscriptToast();
  const { dismissToast } = useFeedbackControls();
  // The tabs unmount when the session ends, and its last toast may name one of its items.
  useEffect(() => dismissToast, [dismissToast]);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={(props) =>
        isWideLayout ? <SideRail tabEntries={getTabEntries(props)} /> : <TabBar {...props} />
      }
    >
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="Pick" component={PickScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Items" component={ItemsScreen} />
    </Tab.Navigator>
  );
}
