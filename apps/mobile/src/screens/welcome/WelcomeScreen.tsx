import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeHero } from './WelcomeHero';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { LightStatusBar } from '../../components/common/LightStatusBar';
import { Text } from '../../components/common/Text';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { startSession } from '../../store/thunks/session';
import { sizes, spacing } from '../../theme';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <LightStatusBar />
      <WelcomeHero />
      <View style={[styles.body, { paddingBottom: insets.bottom + spacing.md }]}>
        <BrandMark />
        <Text role="heading" variant="display">
          One thing for the time you have
        </Text>
        <Text color="muted">
          Say what’s on your mind. We sort it and tell you what fits right now.
        </Text>
        <View style={styles.actions}>
          <Button label="Start" onPress={() => dispatch(startSession())} />
          <View style={styles.signIn}>
            <Text variant="bodySmall" color="muted">
              Been here before?
            </Text>
            <Button
              label="Sign in"
              variant="link"
              isCompact
              onPress={() => navigation.navigate('SignIn')}
            />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  body: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
  },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
  signIn: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
