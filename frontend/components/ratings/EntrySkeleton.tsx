import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** The shape of a detail screen: its title, its RatingCard and a review. */
export function EntrySkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 pt-1">
        <SkeletonBlock className="h-6 w-3/5 rounded-full" />
        <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      </View>
      <Card className="!gap-4">
        <View className="h-24 self-center overflow-hidden">
          <View className="h-48 w-48 rounded-full border-[18px] border-surface" />
        </View>
        <View className="flex-row justify-around">
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} className="h-12 w-16 rounded-input" />
          ))}
        </View>
        {[0, 1, 2, 3, 4].map((index) => (
          <SkeletonBlock key={index} className="h-2 rounded-full" />
        ))}
      </Card>
      <SkeletonBlock className="h-9 w-2/3 rounded-full" />
      <SkeletonBlock className="h-40 rounded-card" />
    </Skeleton>
  );
}
