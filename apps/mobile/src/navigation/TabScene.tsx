import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface TabSceneProps {
  routeKey: string;
  children: ReactNode;
}

/** A browser only covers the inactive tabs, so without this the Tab key reaches their controls. */
export function TabScene({ routeKey, children }: TabSceneProps): ReactElement {
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <View style={[styles.scene, Platform.OS === 'web' && !isActive && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } });
