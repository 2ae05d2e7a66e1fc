import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TimerView } from './TimerView';
import { GradientSurface } from '../../components/common/GradientSurface';
import { LightStatusBar } from '../../components/common/LightStatusBar';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectActiveTimer } from '../../store/selectors/timer';

export function TimerScreen({ navigation }: RootScreenProps<'Timer'>): ReactElement {
  const active = useAppSelector(selectActiveTimer);
  const hasEnded = active === null;

  useEffect(() => {
    if (hasEnded && navigation.isFocused()) navigation.goBack();
  }, [hasEnded, navigation]);

  return (
    <GradientSurface style={styles.fill}>
      <LightStatusBar />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        {active && <TimerView active={active} onMinimize={navigation.goBack} />}
      </SafeAreaView>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
