import type {ReactNode} from 'react';

import {Skeleton} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import type {useCatalogue} from '../hooks/useCatalogue';

interface CatalogueViewProps {
  catalogue: ReturnType<typeof useCatalogue>;
  children: ReactNode;
}

/** Replaces the selects in `children` while `catalogue` has no options for them. */
export function CatalogueView({catalogue, children}: CatalogueViewProps) {
  if (catalogue.isLoading) return <Skeleton rowCount={1} rowHeight={80} />;
  if (catalogue.error)
    return <ErrorBanner error={catalogue.error} onRetry={catalogue.refetch} />;
  return children;
}
