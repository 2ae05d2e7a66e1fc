import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { explainExcludedDueItem } from '../../domain/pick/explanations';
import type { Ranking } from '../../domain/pick/ranking';
import { useAppSelector } from '../../hooks/useStore';
import { sizes, spacing } from '../../theme';

/** Mentions an overdue or due item that does not fit this moment. */
export function ExcludedDueLine({ ranking }: { ranking: Ranking }): ReactElement | null {
  const navigation = useNavigation();
  const places = useAppSelector((state) => state.records.places);
  const explanation = useMemo(() => explainExcludedDueItem(ranking, places), [places, ranking]);
  if (!explanation) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('ItemDetail', { itemId: explanation.itemId })}
      style={styles.line}
    >
      <Icon source={CalendarClock} color="danger" size={sizes.iconInline} />
      <Text variant="caption" color="muted" style={styles.text}>
        {explanation.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
