import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryQuery } from '../../hooks/search/useSearch';
import { Button } from '../ui/Button';
import { QueryFallback } from '../ui/QueryFallback';
import { RowsSkeleton } from '../ui/Skeleton';
import { UpdatingIndicator } from './UpdatingIndicator';

type SheetResultsProps<Item> = {
  query: EntryQuery;
  /** The query's items, with any that the caller adds or removes. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
};

/** The entries that a SearchSheet has found, with each state of their query. */
export function SheetResults<Item extends { id: string }>({
  query,
  items,
  renderItem,
  empty,
}: SheetResultsProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length === 0 && (query.data ? empty : <QueryFallback query={query} skeleton={<RowsSkeleton />} />)}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('search.picker.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <UpdatingIndicator query={query} />
    </>
  );
}
