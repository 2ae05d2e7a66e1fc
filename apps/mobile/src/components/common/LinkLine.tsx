import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { spacing } from '../../theme';

interface LinkLineProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** A centred question, followed by the link that answers it. */
export function LinkLine({ question, label, onPress }: LinkLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="bodySmall" color="muted">
        {question}
      </Text>
      <Button label={label} variant="link" isCompact onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
