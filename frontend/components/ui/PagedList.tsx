import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import { List, type ListProps } from './List';
import { QueryFallback } from './QueryFallback';
import { RowsSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

type PagedListProps<Item> = Omit<
  ListProps<Item>,
  'data' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onRefresh'
> & {
  query: PagedQuery<Item>;
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
  /** Refetches what the header shows, on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

/** The bottom padding clears a FloatingButton. */
const CONTENT_PADDING = { paddingHorizontal: 20, paddingBottom: 96 };

/** A virtualized list with every state of its query, pull to refresh and infinite scroll. */
export function PagedList<Item>({
  query,
  empty,
  skeleton = <RowsSkeleton />,
  footer,
  onRefresh,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | undefined {
    if (query.isFetchingNextPage)
      return <ActivityIndicator color={colors.link} aria-label={t('common.loading')} className="py-6" />;
    if (query.isFetchNextPageError) return <Button variant="link" label={t('common.retry')} onPress={loadNextPage} />;
    return query.data && !query.hasNextPage ? footer : undefined;
  }

  return (
    <List
      data={query.data}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[CONTENT_PADDING, contentContainerStyle]}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={renderFooter()}
      {...props}
    />
  );
}
