import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GpaStrip } from '../../../components/gpa/GpaStrip';
import { HomeHeader } from '../../../components/timeline/HomeHeader';
import { HomeSidePanel } from '../../../components/timeline/HomeSidePanel';
import { PostList } from '../../../components/timeline/PostList';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StatusLabel } from '../../../components/ui/StatusLabel';
import { useTimeline } from '../../../hooks/timeline/usePostQueries';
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
  const publishedPostId = route.params?.publishedPostId;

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
  // Publishing does remount it, which scrolls to the new post.
  return (
    <Screen isWide header={<HomeHeader />} savedAt={posts.dataUpdatedAt}>
      <View className="flex-1 flex-row">
        <PostList
          key={publishedPostId}
          publishedPostId={publishedPostId}
          query={posts}
          header={listHeader}
          footer={
            <View className="items-center pt-6">
              <StatusLabel icon="checkmark-circle-outline" label={t('timeline.caughtUp')} />
            </View>
          }
          emptyText={{ title: t('timeline.empty') }}
          showsUniversity={universityId === null}
        />
        {hasTwoColumns && <HomeSidePanel />}
      </View>
    </Screen>
  );
}
