/** The catalogs as screens read them, and the one write that adds to them. */

import type { About, Home, SearchResults, WebsiteEntry } from '@outage/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Read, RequestFailure } from '../domain/reads';
import { catalogApi } from '../services/catalogApi';
import { queryClient } from '../services/queryClient';
import { toastFailure } from './toasts';
import { useCountry } from './useCountry';
import { useRead } from './useRead';

export function useHome(): Read<Home> {
  return useRead(catalogApi.home(useCountry()));
}

export function useSearch(term: string): Read<SearchResults> {
  return useRead(catalogApi.search(term, useCountry()), term !== '');
}

export function useAbout(): Read<About> {
  return useRead(catalogApi.about());
}

export function useDomainCheck(): UseMutationResult<WebsiteEntry, RequestFailure, string> {
  return useMutation({
    mutationFn: catalogApi.checkDomain,
    // Searches and links that found nothing a moment ago now have an answer.
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: (failure) => toastFailure(failure),
  });
}
