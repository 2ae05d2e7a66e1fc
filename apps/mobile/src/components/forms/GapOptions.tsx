import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from './TextField';
import type { GapChoice } from './useGapChoice';
import { GAP_PRESETS, MAX_GAP_MINUTES, MIN_GAP_MINUTES } from '../../domain/gaps';
import { spacing } from '../../theme';
import { IconDisc } from '../common/IconDisc';
import { OptionCard } from '../common/OptionCard';
import { Ring } from '../common/Ring';

const RING_SIZE = 40;
const FULL_RING_MINUTES = Math.max(...GAP_PRESETS);

const DESCRIPTIONS: Record<(typeof GAP_PRESETS)[number], string> = {
  5: 'While the kettle boils',
  15: 'Between meetings',
  30: 'A lunch break',
  60: 'A quiet hour',
  120: 'A free morning',
};

export function GapOptions({ choice }: { choice: GapChoice }): ReactElement {
  return (
    <View style={styles.options}>
      <View role="radiogroup" aria-label="Usual gap" style={styles.options}>
        {GAP_PRESETS.map((minutes) => (
          <OptionCard
            key={minutes}
            title={`${minutes} minutes`}
            description={DESCRIPTIONS[minutes]}
            leading={<Ring fraction={minutes / FULL_RING_MINUTES} size={RING_SIZE} />}
            isSelected={choice.selection === minutes}
            onPress={() => choice.setSelection(minutes)}
          />
        ))}
        <OptionCard
          title="Custom"
          description={`${MIN_GAP_MINUTES} to ${MAX_GAP_MINUTES} minutes`}
          leading={<IconDisc icon={Pencil} tone="neutral" />}
          isSelected={choice.selection === 'custom'}
          onPress={() => choice.setSelection('custom')}
        />
      </View>
      {choice.selection === 'custom' && (
        <TextField
          autoFocus
          label="Minutes"
          inputMode="numeric"
          value={choice.customText}
          error={choice.error}
          onChangeText={choice.setCustomText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm + spacing.xxs } });
