import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMorningTimeText } from './useMorningTimeText';
import { BenefitList } from '../../components/billing/BenefitList';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { GradientSurface } from '../../components/common/GradientSurface';
import { Icon } from '../../components/common/Icon';
import { NoticeCard } from '../../components/common/NoticeCard';
import { Text } from '../../components/common/Text';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useAppSelector } from '../../hooks/useStore';
import { radii, spacing } from '../../theme';

const HERO_ICON_SIZE = 44;

const PLAN_BENEFITS = [
  '3 to 7 things, each with a time',
  'Deadlines first, hard work early',
  'No limits on sorts or Picks',
];

/** Stands in for the plan without Pro, and says so where Pro has expired. */
export function UpgradeCard({ now }: { now: Date }): ReactElement {
  const navigation = useNavigation();
  const formats = useDateFormats();
  const morningTimeText = useMorningTimeText(now);
  const expiredAt = useAppSelector((state) => state.account.entitlement?.expiresAt);
  return (
    <>
      {!!expiredAt && (
        <NoticeCard
          icon={Crown}
          tone="warning"
          title={`Pro ended on ${formats.formatDayAndMonth(new Date(expiredAt))}`}
          message="All your things are still here."
        />
      )}
      <Card style={styles.card}>
        <GradientSurface style={styles.hero}>
          <Icon source={Sunrise} color="onGradient" size={HERO_ICON_SIZE} />
          <View>
            <Text role="heading" variant="title" color="onGradient">
              Wake up to a plan
            </Text>
            <Text variant="bodySmall" color="onGradient">
              Your day, laid out by {morningTimeText}.
            </Text>
          </View>
        </GradientSurface>
        <View style={styles.body}>
          <BenefitList benefits={PLAN_BENEFITS} />
          <Button
            label={expiredAt ? 'Renew Meantime Pro' : 'See Meantime Pro'}
            icon={Crown}
            onPress={() => navigation.navigate('Paywall', { reason: 'plan' })}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.hero, overflow: 'hidden' },
  hero: { gap: spacing.xxl + spacing.lg, padding: spacing.page },
  body: { gap: spacing.lg, padding: spacing.page, paddingTop: spacing.lg },
});
