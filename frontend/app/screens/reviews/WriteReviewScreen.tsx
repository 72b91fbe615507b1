import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewForm } from '../../../components/reviews/ReviewForm';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { isRemoved, QueryFallback } from '../../../components/ui/QueryFallback';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { openSignIn } from '../../../services/account/access';
import type { Schemas } from '../../../services/api/types';
import { buildEntryQuery } from '../../../services/ratings/entries';
import { useUser } from '../../../stores/session';

type WriteReviewScreenProps = StaticScreenProps<{ targetType: Schemas['EntryType']; targetId: string }>;

export function WriteReviewScreen({ route: { params } }: WriteReviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const query = useQuery(buildEntryQuery(params.targetType, params.targetId));
  const entry = query.data;
  if (user && entry && !isRemoved(query)) {
    // When a refetch brings a newer review, the form starts again from it, or from the user's draft.
    return <ReviewForm key={`${entry.id}:${entry.myReview?.updatedAt}`} entry={entry} />;
  }

  const signIn = { label: t('common.signIn'), onPress: () => openSignIn(() => undefined) };
  return (
    <ScrollScreen header={<Header isForm />}>
      {user ? (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      ) : (
        <EmptyState
          icon="star"
          title={t('reviews.form.signInTitle')}
          message={t('reviews.form.anonymous')}
          action={signIn}
        />
      )}
    </ScrollScreen>
  );
}

function FormSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-6">
      <SkeletonBlock className="h-16 w-3/4 rounded-input" />
      <SkeletonBlock className="h-16 w-3/4 rounded-input" />
      <SkeletonBlock className="h-12 rounded-input" />
      <SkeletonBlock className="h-32 rounded-input" />
    </Skeleton>
  );
}
