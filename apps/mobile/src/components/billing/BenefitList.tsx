import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function BenefitList({ benefits }: { benefits: readonly string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} role="listitem" style={styles.benefit}>
          <Icon source={CircleCheck} color="success" />
          <Text variant="label" style={styles.text}>
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
