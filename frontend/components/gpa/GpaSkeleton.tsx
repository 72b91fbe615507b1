import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function GpaSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-96 rounded-hero" />
      <SkeletonBlock className="h-56 rounded-card" />
    </Skeleton>
  );
}
