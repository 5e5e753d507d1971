import type { ReactNode } from 'react';

import { ApiError } from '../services/api/ApiError';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** What the query loads, in the user's words: "stops" or "this trip". */
  subject: string;
  skeleton?: ReactNode;
  /** Replaces the content, also cached content, when the server answers 404. */
  notFound?: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, also when stale. Without data it renders a skeleton or an error. */
export function QueryBoundary<Data>({
  query,
  subject,
  skeleton,
  notFound,
  isCompact = false,
  children,
}: QueryBoundaryProps<Data>) {
  const apiError = query.error instanceof ApiError ? query.error : null;
  if (notFound && apiError?.status === 404) {
    return notFound;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <ErrorState
        subject={subject}
        isOffline={apiError?.isNetworkError}
        isCompact={isCompact}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return skeleton ?? <ListSkeleton rowCount={isCompact ? 3 : 8} />;
}
