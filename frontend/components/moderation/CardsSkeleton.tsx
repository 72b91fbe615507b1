import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function CardsSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3">
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-11 w-11 rounded-input" />
            <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          </View>
          <SkeletonBlock className="h-20 rounded-button" />
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-11 flex-1 rounded-button" />
            <SkeletonBlock className="h-11 flex-1 rounded-button" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
