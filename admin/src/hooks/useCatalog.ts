/** The services and the guide picks: their reads and writes. */

import type { List, SearchResults, ServiceFields, ServiceRecord } from '@outage/contract';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { send } from '../services/http';
import { usePages, useReply, type Pages } from './useReads';

const SERVICES = '/curator/services';
const guideOf = (country: string): string => `/curator/guides/${country}`;

export function useServices(q: string, inactiveOnly: boolean): Pages<ServiceRecord> {
  return usePages(SERVICES, { q, inactiveOnly });
}

export function useService(id: string): UseQueryResult<ServiceRecord> {
  return useReply(`${SERVICES}/${encodeURIComponent(id)}`);
}

/** Without an id, it adds a service. */
export function useSaveService(
  id?: string,
): UseMutationResult<ServiceRecord, Error, ServiceFields> {
  const route = id
    ? { method: 'PUT', url: `${SERVICES}/${id}` }
    : { method: 'POST', url: SERVICES };
  return useMutation({ mutationFn: (data) => send({ ...route, data }) });
}

/** The app's own search: active services and websites, those of `country` first. */
export function useEntrySearch(q: string, country?: string): UseQueryResult<SearchResults> {
  return useReply('/search', { q, country });
}

export function useGuide(country: string): UseQueryResult<List<ServiceRecord>> {
  return useReply(guideOf(country));
}

export function useSaveGuide(country: string): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (serviceIds) =>
      send({ method: 'PUT', url: guideOf(country), data: { serviceIds } }),
  });
}
