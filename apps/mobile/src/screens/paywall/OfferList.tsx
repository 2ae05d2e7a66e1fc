import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_WORDING } from './paywallWording';
import type { OffersResult } from './useOffers';
import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { NoticeCard } from '../../components/common/NoticeCard';
import { OptionCard } from '../../components/common/OptionCard';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { formatPrice, getMonthlyPrice, getSavingPercent, type Offer } from '../../domain/offers';
import { useServices } from '../../hooks/useServices';
import { sizes, spacing } from '../../theme';

const OFFER_HEIGHT = 68;

interface OfferListProps {
  offers: OffersResult;
  selectedOffer: Offer | undefined;
  onSelect: (offer: Offer) => void;
}

export function OfferList({ offers, selectedOffer, onSelect }: OfferListProps): ReactElement {
  const { languageTag } = useServices().locale.getLocaleSettings();

  if (offers === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading the prices" style={styles.list}>
        <Skeleton height={OFFER_HEIGHT} />
        <Skeleton height={OFFER_HEIGHT} />
      </View>
    );
  }
  if (offers === 'failed') {
    return (
      <NoticeCard
        icon={CircleAlert}
        tone="warning"
        title="We couldn’t load the prices"
        message="The store didn’t answer. Try again in a moment."
      />
    );
  }
  if (offers.length === 0) {
    return (
      <NoticeCard
        icon={Store}
        title="Purchases aren’t available"
        message="Pro can’t be bought in this version. Adding things by hand is always free."
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {offers.map((offer) => {
        const isSelected = offer === selectedOffer;
        const savingPercent = getSavingPercent(offer, offers);
        const monthlyPrice = formatPrice(getMonthlyPrice(offer), offer.currencyCode, languageTag);
        return (
          <OptionCard
            key={offer.plan}
            title={PLAN_WORDING[offer.plan].name}
            description={offer.plan === 'annual' ? `${monthlyPrice} a month` : 'Cancel any time'}
            isSelected={isSelected}
            onPress={() => onSelect(offer)}
            leading={
              <Icon
                source={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'link' : 'muted'}
                size={sizes.iconLarge}
              />
            }
            trailing={
              <View style={styles.price}>
                <Text variant="rowTitle" color={isSelected ? 'link' : 'text'}>
                  {formatPrice(offer.price, offer.currencyCode, languageTag)}
                </Text>
                {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="accent" />}
              </View>
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  price: { alignItems: 'flex-end', gap: spacing.xxs },
});
