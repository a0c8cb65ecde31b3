import type { ReactNode } from 'react';
import { SavedAt } from '@/components/outbox/SavedAt';
import { LoadError } from './LoadError';
import { Loading } from './Loading';

interface Props<Data> {
  /** The result of an RTK Query hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a record once it is there, and goes on showing it while a refresh runs or fails. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.currentData !== undefined) {
    return (
      <>
        <SavedAt query={query} />
        {children(query.currentData)}
      </>
    );
  }
  if (query.error && !query.isFetching) return <LoadError error={query.error} onRetry={query.refetch} />;
  return <Loading />;
}
