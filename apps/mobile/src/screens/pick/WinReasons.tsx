import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PickMoment } from './usePickMoment';
import { Card } from '../../components/common/Card';
import { Icon, type IconSource } from '../../components/common/Icon';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { ENERGY_ICONS } from '../../components/items/itemIcons';
import { isDue } from '../../domain/deadlines';
import { explainWinner, type WinReason } from '../../domain/pick/explanations';
import type { Candidate } from '../../domain/pick/ranking';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useAppSelector } from '../../hooks/useStore';
import { type ColorName, sizes, spacing } from '../../theme';

interface WinReasonsProps {
  winner: Candidate;
  moment: PickMoment;
  /** Shown beside the title. */
  action: ReactNode;
}

export function WinReasons({
  winner,
  moment: { inputs, now, ranking },
  action,
}: WinReasonsProps): ReactElement {
  const formats = useDateFormats();
  const places = useAppSelector((state) => state.records.places);
  const reasons = explainWinner(winner, ranking.runnerUp, { inputs, places, now, formats });
  const icons: Record<WinReason['topic'], { source: IconSource; color: ColorName }> = {
    urgency: { source: CalendarClock, color: isDue(winner.urgency) ? 'danger' : 'link' },
    priority: { source: Flag, color: 'warning' },
    fit: { source: Clock, color: 'link' },
    place: { source: MapPin, color: 'link' },
    energy: { source: ENERGY_ICONS[winner.item.energy], color: 'success' },
  };
  return (
    <Card style={styles.card}>
      <Section title="Why this one" action={action}>
        {reasons.map(({ topic, text }) => (
          <View key={topic} style={styles.reason}>
            <Icon {...icons[topic]} size={sizes.iconInline} />
            <Text variant="bodySmall" style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
