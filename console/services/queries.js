import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { call, queryClient } from './api.js';

export const useRead = (path) => useQuery({ queryKey: [path], queryFn: () => call('GET', path) });

/** A paged list, with the pages loaded so far joined in `items`. */
export function usePages(path, listName, { params, ...options } = {}) {
  const query = useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam }) => call('GET', `${path}?${new URLSearchParams({ ...params, ...pageParam })}`),
    initialPageParam: {},
    getNextPageParam: ({ next }) => (next ? { after: next } : undefined),
    placeholderData: keepPreviousData,
    ...options,
  });
  return { ...query, items: query.data?.pages.flatMap((page) => page[listName]) ?? [] };
}

/** A change, after which everything on screen is read again. */
export const useChange = (mutationFn, options) =>
  useMutation({ mutationFn, onSettled: () => queryClient.invalidateQueries(), ...options });

/** Creates an item in a collection, or replaces it if it has an id. */
export const useSave = (path, options) =>
  useChange(({ id, ...body }) => (id ? call('PUT', `${path}/${id}`, body) : call('POST', path, body)), options);
