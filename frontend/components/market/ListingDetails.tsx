import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAge } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { maskIsbn } from '../../utils/market/masks';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { SettingsRow } from '../ui/SettingsRow';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';
import { ListingGallery } from './ListingGallery';
import { ListingPrice } from './ListingPrice';
import { ListingStatusBadge } from './ListingStatusBadge';
import { SellerRating } from './SellerRating';

export function ListingDetails({ listing }: { listing: Schemas['Listing'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { seller, courseId, courseCode, isbn } = listing;
  return (
    <>
      <ListingGallery listing={listing} />
      <View>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <ListingPrice listing={listing} variant="title" />
          <ListingStatusBadge status={listing.status} />
        </View>
        <Text variant="heading" role="heading" selectable>
          {listing.title}
        </Text>
        {listing.author ? <Text tone="muted">{listing.author}</Text> : null}
      </View>
      {listing.description ? (
        <Text align="content" selectable>
          {listing.description}
        </Text>
      ) : null}
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar name={seller.displayName} size={52} />
          <View className="flex-1">
            <Text variant="caption" tone="muted">
              {t('market.listing.seller')}
            </Text>
            <Text variant="label">{seller.displayName}</Text>
            <SellerRating seller={seller} />
          </View>
        </View>
      </Card>
      <View>
        <SettingsRow
          icon="sparkles"
          label={t('market.fields.condition')}
          value={t(`market.conditions.${listing.condition}`)}
        />
        {courseCode ? (
          <SettingsRow
            icon="school"
            label={t('market.fields.courseCode')}
            value={courseCode}
            onPress={courseId ? () => navigation.navigate('Course', { id: courseId }) : undefined}
          />
        ) : null}
        {isbn ? <SettingsRow icon="barcode" label={t('market.fields.isbn')} value={maskIsbn(isbn)} /> : null}
        <SettingsRow icon="time" label={t('market.fields.listed')} value={formatAge(listing.createdAt)} />
      </View>
      <StatusLabel icon="shield-checkmark" label={t('market.listing.handover')} />
    </>
  );
}
