import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { QueryFallback } from '../ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const skeleton = (
  <View className="flex-1 justify-end">
    <Skeleton className="gap-3 p-5">
      <SkeletonBlock className="h-11 w-3/5 self-end rounded-[20px]" />
      <SkeletonBlock className="h-16 w-4/6 rounded-[20px]" />
      <SkeletonBlock className="h-11 w-2/5 self-end rounded-[20px]" />
      <SkeletonBlock className="h-11 w-1/2 rounded-[20px]" />
    </Skeleton>
  </View>
);

/** What a chat shows until the query has data. */
export function ThreadFallback({ query }: Pick<ComponentProps<typeof QueryFallback>, 'query'>): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollView>
  );
}
