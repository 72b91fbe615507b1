import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function PostsSkeleton({ postCount = 3 }: { postCount?: number }): ReactElement {
  return (
    <Skeleton className="gap-3.5">
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
              <SkeletonBlock className="h-3 w-1/4 rounded-full" />
            </View>
          </View>
          <SkeletonBlock className="h-3.5 rounded-full" />
          <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
          <SkeletonBlock className="h-12 rounded-input" />
        </Card>
      ))}
    </Skeleton>
  );
}
