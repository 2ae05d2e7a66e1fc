import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { FailedWriteNotice } from '../sync/FailedWriteNotice';
import { RejectedRecordNotice } from '../sync/RejectedRecordNotice';
import { SyncIndicator } from '../sync/SyncIndicator';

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
    <View style={styles.header}>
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
        <View style={styles.subtitleLine}>
          <Text
            variant="bodySmall"
            color="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
          <SyncIndicator />
        </View>
      </View>
      <FailedWriteNotice />
      <RejectedRecordNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleLine: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  subtitle: { flexShrink: 1 },
  title: { flex: 1 },
});
