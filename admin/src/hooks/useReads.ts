/** Reading from the API: one reply, or a list a page at a time. The address is the cache's key. */

import type { List } from '@outage/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { send } from '../services/http';

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

export function useReply<Reply>(url: string, params?: object): UseQueryResult<Reply> {
  return useQuery({
    queryKey: [url, params],
    queryFn: ({ signal }) => send<Reply>({ url, params, signal }),
  });
}

export function usePages<Item>(url: string, params?: object): Pages<Item> {
  return useInfiniteQuery({
    queryKey: [url, params],
    queryFn: ({ pageParam: cursor, signal }) =>
      send<List<Item>>({ url, params: { ...params, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
