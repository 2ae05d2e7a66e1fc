import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { sizes, spacing } from '../../theme';

interface StackHeaderProps {
  title?: string;
  action?: ReactNode;
  hasBackButton?: boolean;
}

/** The back button, centred title and optional action of a pushed screen. */
export function StackHeader({
  title,
  action,
  hasBackButton = true,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      )}
      <View style={styles.title}>
        {title && (
          <Text
            role="heading"
            variant="heading"
            align={hasBackButton ? 'center' : 'left'}
            numberOfLines={1}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
