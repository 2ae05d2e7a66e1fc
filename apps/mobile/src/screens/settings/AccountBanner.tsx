import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { GradientSurface } from '../../components/common/GradientSurface';
import { NoticeCard } from '../../components/common/NoticeCard';
import { Text } from '../../components/common/Text';
import { useAppSelector } from '../../hooks/useStore';
import { radii, spacing } from '../../theme';

/** With less room than this, the button moves below the text. */
const MIN_TEXT_WIDTH = 190;

/** Offers an anonymous user to add an email, and shows a linked user theirs. */
export function AccountBanner(): ReactElement {
  const navigation = useNavigation();
  const email = useAppSelector((state) => state.account.email);
  if (email !== null) {
    return (
      <NoticeCard
        icon={ShieldCheck}
        tone="success"
        title={email}
        message="Sign in with this email on your other devices."
      />
    );
  }
  return (
    <GradientSurface style={styles.banner}>
      <View style={styles.labels}>
        <Text variant="button" color="onGradient">
          Keep your things safe
        </Text>
        <Text variant="caption" color="onGradient">
          Add an email to use Meantime on your other devices.
        </Text>
      </View>
      <Button
        label="Add email"
        variant="inverse"
        isCompact
        onPress={() => navigation.navigate('LinkEmail')}
      />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  labels: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, gap: spacing.xxs },
});
