import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SessionEndNotice } from './SessionEndNotice';
import { WelcomeHero } from './WelcomeHero';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { LightStatusBar } from '../../components/common/LightStatusBar';
import { LinkLine } from '../../components/common/LinkLine';
import { pageStyles } from '../../components/common/pageStyles';
import { Text } from '../../components/common/Text';
import { useFeedbackControls } from '../../components/feedback/feedbackContext';
import { useAccountExitConfirmation } from '../../hooks/useAccountExitConfirmation';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { startSession } from '../../store/thunks/session';
import { sizes, spacing } from '../../theme';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const confirmDiscard = useAccountExitConfirmation();
  const endReason = useAppSelector((state) => state.session.endReason);
  const email = useAppSelector((state) => state.account.email);
  const openSignIn = (): void => navigation.navigate('SignIn');

  // A toast or a dialog can outlive the session that it belongs to.
  const { closeDialog, dismissToast } = useFeedbackControls();
  useEffect(() => {
    dismissToast();
    closeDialog(null);
  }, [closeDialog, dismissToast]);

  async function start(): Promise<void> {
    if (await confirmDiscard('Start anyway')) await dispatch(startSession());
  }

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.screen, isWideLayout && styles.panes]}
    >
      {!isWideLayout && <LightStatusBar />}
      <WelcomeHero />
      <View
        style={[
          styles.body,
          isWideLayout && styles.sideBody,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <BrandMark />
        <Text role="heading" variant="display">
          One thing for the time you have
        </Text>
        {endReason ? (
          <SessionEndNotice reason={endReason} email={email} />
        ) : (
          <Text color="muted">
            Say what’s on your mind. We sort it and tell you what fits right now.
          </Text>
        )}
        {email === null ? (
          <View style={styles.actions}>
            <Button label="Start" onPress={() => void start()} />
            <LinkLine question="Been here before?" label="Sign in" onPress={openSignIn} />
          </View>
        ) : (
          <View style={styles.actions}>
            <Button label="Sign in" onPress={openSignIn} />
            <LinkLine question="Not you?" label="Start afresh" onPress={() => void start()} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  panes: { flexDirection: 'row' },
  sideBody: { width: sizes.formWidth, marginHorizontal: '5%' },
  body: {
    ...pageStyles.column,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
  },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
