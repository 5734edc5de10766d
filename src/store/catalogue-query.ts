import { QueryClient, queryOptions, useQuery } from '@tanstack/react-query';

import { loadSchools } from '@/catalogue/load';
import { BundledCatalogueSource, type CatalogueSource } from '@/catalogue/source';
import { useHasNoNetwork } from '@/platform/network';

import { receiveSchools } from './catalogue';

const source: CatalogueSource = new BundledCatalogueSource();
// The app's only query, so it brings its own client and react-query stays out of the start-up code.
const client = new QueryClient();

const catalogueQuery = queryOptions({
  queryKey: ['catalogue'],
  queryFn: async () => {
    try {
      return receiveSchools(await loadSchools(source));
    } catch (error) {
      console.warn('The school catalogue could not be loaded', error);
      throw error;
    }
  },
  // Otherwise it would wait for a network that the bundled source does not need.
  networkMode: 'always',
  retry: 1,
  staleTime: Infinity,
  gcTime: Infinity,
});

interface CatalogueStatus {
  readonly offline: boolean;
  readonly refreshing: boolean;
  /** Resolves to the number of updated schools, or null when the source failed. */
  readonly refresh: () => Promise<number | null>;
}

/** Loads the catalogue from its source on first use. The schools themselves come from `useSchools`. */
export function useCatalogueStatus(): CatalogueStatus {
  const { isError, failureCount, isFetching, refetch } = useQuery(catalogueQuery, client);
  return {
    offline: useHasNoNetwork() || isError || failureCount > 0,
    refreshing: isFetching,
    refresh: async () => {
      const result = await refetch();
      return result.isSuccess ? result.data : null;
    },
  };
}
