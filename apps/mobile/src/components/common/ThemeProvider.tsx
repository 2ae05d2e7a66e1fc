import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { ColorSchemeContext } from '../../theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { setPlatformAppearance } = useServices();
  useLayoutEffect(() => setPlatformAppearance(appearance), [appearance, setPlatformAppearance]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
