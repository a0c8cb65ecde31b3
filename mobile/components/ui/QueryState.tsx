import type { ReactNode } from 'react';
import { SavedAt } from '@/components/outbox/SavedAt';
import { LoadError } from './LoadError';
import { Loading } from './Loading';

interface Props<Data> {
  /** The result of an RTK Query hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** False where what it draws is a List, which says itself how old the data is. */
  showsAge?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws a record once it is there, and goes on showing it while a refresh runs or fails. */
export function QueryState<Data>({ query, showsAge = true, children }: Props<Data>): ReactNode {
  if (query.currentData !== undefined) {
    return (
      <>
        {showsAge && <SavedAt query={query} />}
        {children(query.currentData)}
      </>
    );
  }
  if (query.error && !query.isFetching) return <LoadError error={query.error} onRetry={query.refetch} />;
  return <Loading />;
}
