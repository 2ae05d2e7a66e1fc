import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { GapOptions } from '../../components/forms/GapOptions';
import { useGapChoice } from '../../components/forms/useGapChoice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUsualGapMinutes } from '../../store/selectors/account';
import { gapSetupFinished } from '../../store/slices/sessionSlice';
import { updateSettings } from '../../store/thunks/settings';
import { spacing } from '../../theme';

export function GapSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const choice = useGapChoice(useAppSelector(selectUsualGapMinutes));

  function saveGap(usualGapMinutes: number): void {
    dispatch(updateSettings({ usualGapMinutes }));
    dispatch(gapSetupFinished());
  }

  return (
    <Screen
      header={
        <Button
          label="Skip"
          variant="link"
          isCompact
          onPress={() => dispatch(gapSetupFinished())}
          style={styles.skip}
        />
      }
      footer={<Button label="Save" onPress={() => choice.submitChoice(saveGap)} />}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          How long is your usual gap?
        </Text>
        <Text color="muted">We cut bigger jobs into steps that fit it.</Text>
      </View>
      <GapOptions choice={choice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end' },
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
});
