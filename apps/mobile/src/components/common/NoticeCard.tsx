import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyles } from './Card';
import { Icon, type IconSource } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing, type Tone } from '../../theme';

interface NoticeCardProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** Shortens a `message` that is the user's own text. */
  messageLineCount?: number;
  tone?: Tone;
  onPress?: () => void;
}

/** A status or explanation inside a screen. With `onPress`, it leads to the remedy. */
export function NoticeCard({
  icon,
  title,
  message,
  messageLineCount,
  tone,
  onPress,
}: NoticeCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[cardStyles.card, styles.notice]}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="rowTitle">{title}</Text>
        {message && (
          <Text variant="caption" color="muted" numberOfLines={messageLineCount}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon source={ChevronRight} color="muted" size={sizes.iconInline} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  labels: { flex: 1 },
});
