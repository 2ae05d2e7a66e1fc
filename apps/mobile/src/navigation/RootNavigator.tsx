import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { linking } from './linking';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useAppSelector } from '../hooks/useStore';
import { GapSetupScreen } from '../screens/gapSetup/GapSetupScreen';
import { ItemDetailScreen } from '../screens/items/ItemDetailScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';

const Stack = createStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement | null {
  const theme = useNavigationTheme();
  const phase = useAppSelector((state) => state.session.phase);
  if (phase === 'loading') return null;
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => 'Meantime' }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {phase === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {phase === 'gapSetup' && <Stack.Screen name="GapSetup" component={GapSetupScreen} />}
        {phase === 'ready' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
