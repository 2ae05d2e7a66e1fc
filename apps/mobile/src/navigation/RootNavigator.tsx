import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';

import { RailLayout } from './RailLayout';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLinking } from './useLinking';
import { useNavigationTheme } from './useNavigationTheme';
import { ModalBoundary } from '../components/common/ModalBoundary';
import { useFailedWriteToast } from '../hooks/useFailedWriteToast';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useAppSelector } from '../hooks/useStore';
import { LinkEmailScreen } from '../screens/account/LinkEmailScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { GapSetupScreen } from '../screens/gapSetup/GapSetupScreen';
import { ItemDetailScreen } from '../screens/items/ItemDetailScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';

const Stack = createStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement | null {
  const theme = useNavigationTheme();
  const isWideLayout = useIsWideLayout();
  const phase = useAppSelector((state) => state.session.phase);
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const linking = useLinking(phase, isNavigatorReady);
  useFailedWriteToast();
  if (phase === 'loading') return null;
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => 'Meantime' }}
      onReady={() => {
        hideSplashScreen();
        setIsNavigatorReady(true);
      }}
    >
      <ModalBoundary contentKey={phase}>
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
          {phase === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
          {phase === 'gapSetup' && <Stack.Screen name="GapSetup" component={GapSetupScreen} />}
          {phase === 'ready' && (
            <Stack.Group>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Group
                screenOptions={isWideLayout ? { animation: 'none' } : undefined}
                screenLayout={({ route, children }) => (
                  <RailLayout isInSettings={route.name !== 'ItemDetail'}>{children}</RailLayout>
                )}
              >
                <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="Categories" component={CategoriesScreen} />
                <Stack.Screen name="Places" component={PlacesScreen} />
              </Stack.Group>
              <Stack.Screen name="LinkEmail" component={LinkEmailScreen} />
              <Stack.Screen
                name="Timer"
                component={TimerScreen}
                options={{ animation: 'slide_from_bottom' }}
              />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ animation: 'slide_from_bottom' }}
              />
            </Stack.Group>
          )}
          <Stack.Group navigationKey={phase}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </ModalBoundary>
    </NavigationContainer>
  );
}
