import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '../../components/billing/LegalLinks';
import { GradientSurface } from '../../components/common/GradientSurface';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { LightStatusBar } from '../../components/common/LightStatusBar';
import { pageStyles } from '../../components/common/pageStyles';
import { Text } from '../../components/common/Text';
import { ToastClearance } from '../../components/feedback/ToastClearance';
import { useScrollEdges } from '../../hooks/useScrollEdges';
import { createThemedStyles, radii, spacing } from '../../theme';

/** The hero does not scroll, so its text must leave room for the offers. */
const HERO_MAX_FONT_SCALE = 1.3;

/** Below this window height, at normal font size, the hero is compact. */
const MIN_TALL_WINDOW_HEIGHT = 760;
/** Below this one the footer would leave no room for the offers, so it scrolls with them. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 540;
const CROWN_SIZE = 32;

interface PaywallFrameProps {
  message: string;
  footer: ReactNode;
  /** Follows the footer in a tall window, and the content in any other. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The hero stays in place, so that Close is always in reach and the status bar stays legible. */
export function PaywallFrame({
  message,
  footer,
  secondaryAction,
  children,
}: PaywallFrameProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const isFooterFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const edgeProps = useScrollEdges({ hasFooter: isFooterFixed });
  const title = (
    <Text role="heading" variant={isTall ? 'display' : 'title'} color="onGradient">
      Meantime Pro
    </Text>
  );
  const links = (
    <View>
      {secondaryAction}
      <LegalLinks />
    </View>
  );
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <GradientSurface style={[styles.hero, sideInsets, { paddingTop: insets.top }]}>
        <View style={[styles.column, styles.heroContent]}>
          <View style={styles.titleLine}>
            <View style={styles.fill}>
              {isTall ? <Icon source={Crown} color="accent" size={CROWN_SIZE} /> : title}
            </View>
            <IconButton
              icon={X}
              label="Close"
              variant="onGradient"
              onPress={() => navigation.goBack()}
            />
          </View>
          {isTall && title}
          <Text
            variant={isTall ? 'body' : 'bodySmall'}
            color="onGradient"
            maxFontSizeMultiplier={HERO_MAX_FONT_SCALE}
          >
            {message}
          </Text>
        </View>
      </GradientSurface>
      <View style={[styles.fill, sideInsets]}>
        <ScrollView {...edgeProps} contentContainerStyle={[styles.column, styles.content]}>
          {children}
          {!isFooterFixed && <View style={styles.scrollingFooter}>{footer}</View>}
          {!isTall && links}
        </ScrollView>
        {isFooterFixed && (
          <ToastClearance style={[styles.column, styles.footer]}>
            {footer}
            {isTall && links}
          </ToastClearance>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { ...pageStyles.column, paddingHorizontal: spacing.page },
  hero: { borderBottomLeftRadius: radii.hero, borderBottomRightRadius: radii.hero },
  heroContent: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.page },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scrollingFooter: { gap: spacing.sm, marginTop: 'auto' },
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
