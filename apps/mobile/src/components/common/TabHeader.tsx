import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  action?: ReactNode;
}

/** The large title of a tab. On a wide layout the side rail holds Settings instead. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  return (
    <View>
      <View style={styles.titleLine}>
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        {action}
        {!isWideLayout && (
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
      <Text variant="bodySmall" color="muted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
