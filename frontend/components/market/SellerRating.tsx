import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function SellerRating({ seller }: { seller: Schemas['Seller'] }): ReactElement {
  const { t } = useTranslation();
  const rating = seller.rating?.toFixed(1);
  const sales = seller.saleCount > 0 && t('market.sale.count', { count: seller.saleCount });
  return (
    <View className="flex-row items-center gap-1">
      {rating ? <Icon name="star" size={14} tone="star" /> : null}
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
        accessibilityHint={rating && t('market.sale.ratingLabel', { rating })}
      >
        {joinDetails(rating ?? t('common.noRatings'), sales)}
      </Text>
    </View>
  );
}
