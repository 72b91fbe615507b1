import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useRateSeller } from '../../hooks/chat/useChats';
import type { Schemas } from '../../services/api/types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { StarInput } from '../ui/StarInput';
import { StatusLabel } from '../ui/StatusLabel';

function SaleOutcome({ label }: { label: string }): ReactElement {
  return (
    <View className="items-center py-3">
      <StatusLabel icon="checkmark-circle" tone="success" label={label} />
    </View>
  );
}

/** Ends the thread of a sale: the buyer's invitation to rate the seller, or what came of the sale. */
export function SaleCard({ chat }: { chat: Schemas['Chat'] }): ReactElement | null {
  const { t } = useTranslation();
  const [rating, setRating] = useState(0);
  const ratingRequest = useRateSeller(chat.id);
  const isReadOnly = useIsReadOnly();
  if (!chat.hasSale || !chat.peer) return null;

  const name = chat.peer.displayName;
  if (chat.peer.id === chat.buyerId) return <SaleOutcome label={t('chat.rating.soldToPeer', { name })} />;
  if (chat.saleRating !== null) return <SaleOutcome label={t('chat.rating.given', { rating: chat.saleRating })} />;
  return (
    <Card isAccent className="my-3">
      <SectionHeader title={t('chat.rating.title', { name })} subtitle={t('chat.rating.subtitle')} />
      <View className="self-center">
        <StarInput label={t('chat.rating.label')} value={rating} onChange={setRating} />
      </View>
      <Button
        label={t('chat.rating.submit')}
        isDisabled={rating === 0 || isReadOnly}
        isLoading={ratingRequest.isPending}
        onPress={() => ratingRequest.mutate(rating)}
      />
    </Card>
  );
}
