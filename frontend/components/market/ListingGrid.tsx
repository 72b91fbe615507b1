import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Schemas } from '../../services/api/types';
import { UpdatingIndicator } from '../search/UpdatingIndicator';
import { PagedList } from '../ui/PagedList';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { ListingTile } from './ListingTile';

type Listing = Schemas['Listing'];

const MAX_GRID_WIDTH = 1024;
const MIN_COLUMN_WIDTH = 190;
const SKELETON_ROW_COUNT = 3;
/** The screen padding, less the padding of a tile. */
const GRID_STYLE = { paddingHorizontal: 13 };

function renderTile({ item }: ListRenderItemInfo<Listing>): ReactElement {
  return <ListingTile listing={item} />;
}

function GridSkeleton({ columnCount }: { columnCount: number }): ReactElement {
  return (
    <Skeleton className="flex-row flex-wrap">
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          className="gap-2.5 px-[7px] pb-6"
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
        >
          <SkeletonBlock className="aspect-square rounded-3xl" />
          <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3 w-4/5 rounded-full" />
        </View>
      ))}
    </Skeleton>
  );
}

type ListingGridProps = {
  query: PagedQuery<Listing>;
  empty: ReactElement;
  /** Identifies the search; the grid scrolls to its top when this changes. */
  searchKey?: string;
};

export function ListingGrid({ query, empty, searchKey }: ListingGridProps): ReactElement {
  const list = useRef<FlashListRef<Listing>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [searchKey]);
  const { width } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(Math.min(width, MAX_GRID_WIDTH) / MIN_COLUMN_WIDTH));
  return (
    <View className="flex-1">
      <PagedList
        ref={list}
        query={query}
        numColumns={columnCount}
        keyExtractor={(listing) => listing.id}
        renderItem={renderTile}
        contentContainerStyle={GRID_STYLE}
        skeleton={<GridSkeleton columnCount={columnCount} />}
        empty={empty}
      />
      <UpdatingIndicator query={query} />
    </View>
  );
}
