import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../theme';

interface HintLineProps {
  text: string;
  color?: 'muted' | 'warning';
  children?: ReactNode;
}

/** A quiet line of text, followed by the link buttons in `children`. */
export function HintLine({ text, color = 'muted', children }: HintLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1 },
});
