import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from './routes';
import { SideRail } from './SideRail';
import { TAB_ICONS } from './tabs';
import { useIsWideLayout } from '../hooks/useIsWideLayout';

const TAB_NAMES = Object.keys(TAB_ICONS) as (keyof TabRoutes)[];

interface RailLayoutProps {
  /** Selects Settings in the rail, instead of the tab that the screen was opened from. */
  isInSettings: boolean;
  children: ReactNode;
}

/** Keeps the side rail beside a screen that is pushed over the tabs. */
export function RailLayout({ isInSettings, children }: RailLayoutProps): ReactElement {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const activeTab = useNavigationState(
    ({ routes: [tabs] }) => tabs && getFocusedRouteNameFromRoute(tabs),
  );
  const tabEntries = TAB_NAMES.map((name) => ({
    name,
    icon: TAB_ICONS[name],
    isSelected: !isInSettings && name === activeTab,
    onPress: () => navigation.navigate('Tabs', { screen: name }, { pop: true }),
  }));
  return (
    <View style={styles.panes}>
      {isWideLayout && <SideRail tabEntries={tabEntries} isSettingsSelected={isInSettings} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
