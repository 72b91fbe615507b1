import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function ReviewsSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonBlock className="h-52 rounded-card" />
    </Skeleton>
  );
}
