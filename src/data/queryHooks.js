import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useUserRuntime } from '../runtime/contexts';

/** `useQuery` whose `request(api)` gets the signed-in user's API client. */
export function useApiQuery({ request, ...options }) {
  const { api } = useUserRuntime();
  return useQuery({ ...options, queryFn: () => request(api) });
}

const flattenPages = data => data.pages.flatMap(page => page.items);

/** The options of `usePagedQuery`, for prefetching outside React. */
export function buildPagedQueryOptions(api, { request, ...options }) {
  return {
    select: flattenPages,
    ...options,
    queryFn: ({ pageParam }) => request(api, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}

/** Reads a cursor-paginated list with `request(api, cursor)`. `data` is the items of all pages. */
export function usePagedQuery(options) {
  return useInfiniteQuery(buildPagedQueryOptions(useUserRuntime().api, options));
}

/**
 * A write that needs a connection, sent with `request(api, variables)`.
 * It stays pending until the queries under `invalidatedKeys` that are on screen have refetched.
 */
export function useApiMutation({ request, invalidatedKeys = [], onSuccess, ...options }) {
  const { api, queryClient } = useUserRuntime();
  return useMutation({
    ...options,
    mutationFn: variables => request(api, variables),
    async onSuccess(...results) {
      await onSuccess?.(...results);
      await Promise.all(
        invalidatedKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
      );
    },
  });
}
