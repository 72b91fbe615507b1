import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const INDEXES = [0, 1, 2];

export function GpaSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={{ gap: 20 }}>
        <SkeletonBlock className="h-24 w-48 self-center rounded-t-full" />
        <View className="flex-row justify-around">
          {INDEXES.map((index) => (
            <SkeletonBlock key={index} className="h-12 w-16 rounded-input" />
          ))}
        </View>
        <SkeletonBlock className="h-36 rounded-button" />
      </Card>
      <Card>
        <SkeletonBlock className="h-5 w-1/3 rounded-full" />
        {INDEXES.map((index) => (
          <View key={index} className="flex-row items-center gap-3">
            <SkeletonBlock className="h-11 w-11 rounded-input" />
            <SkeletonBlock className="h-4 w-1/2 rounded-full" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
