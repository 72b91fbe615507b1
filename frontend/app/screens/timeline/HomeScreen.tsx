import { type StaticScreenProps, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GpaStrip } from '../../../components/gpa/GpaStrip';
import { HomeHeader } from '../../../components/timeline/HomeHeader';
import { HomeSidePanel } from '../../../components/timeline/HomeSidePanel';
import { PostList } from '../../../components/timeline/PostList';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useTimeline } from '../../../hooks/timeline/usePostQueries';
import type { Schemas } from '../../../services/api/types';
import { useUser } from '../../../stores/session';

const MAX_ONE_COLUMN_WIDTH = 600;
const SCOPES = ['university', 'all'] as const;

export function HomeScreen({ route }: StaticScreenProps<{ publishedPostId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useWindowDimensions().width > MAX_ONE_COLUMN_WIDTH;
  const ownUniversityId = useUser()?.universityId ?? null;
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('university');
  const universityId = scope === 'university' ? ownUniversityId : null;
  const posts = useTimeline(universityId);

  const listRef = useRef<FlashListRef<Schemas['Post']>>(null);
  useScrollToTop(listRef);
  const publishedPostId = route.params?.publishedPostId;
  useEffect(() => {
    if (publishedPostId) listRef.current?.scrollToTop();
  }, [publishedPostId]);

  const listHeader = (
    <View className={`gap-3.5 pt-1 ${hasTwoColumns && !ownUniversityId ? '' : 'pb-3.5'}`}>
      {!hasTwoColumns && <GpaStrip />}
      {ownUniversityId && (
        <SegmentedControl
          label={t('timeline.scopeLabel')}
          options={SCOPES.map((value) => ({ value, label: t(`timeline.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </View>
  );

  // The list keeps its position in the tree in both layouts, so that a fold does not remount it.
  return (
    <Screen isWide header={<HomeHeader />} savedAt={posts.dataUpdatedAt}>
      <View className="flex-1 flex-row">
        <PostList
          listRef={listRef}
          query={posts}
          header={listHeader}
          emptyText={{ title: t('timeline.empty') }}
          showsUniversity={universityId === null}
        />
        {hasTwoColumns && <HomeSidePanel />}
      </View>
    </Screen>
  );
}
