import type { Endpoint } from './endpoints';
import { createEndpointError } from './responseErrors';

export interface RequestTarget {
  endpoint: Endpoint;
  id?: string;
  query?: Record<string, string>;
  /** A `next_url`. It replaces the URL that `endpoint`, `id` and `query` give. */
  pageUrl?: string;
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function getRequestUrl(adsApiUrl: string, { endpoint, id, query, pageUrl }: RequestTarget): string {
  if (pageUrl !== undefined) {
    const url = parseUrl(pageUrl);
    if (url?.origin === new URL(adsApiUrl).origin) return url.href;
    throw createEndpointError('badResponse', endpoint, 'returned a next_url outside the API origin');
  }
  // An id can come from a link. Encoding leaves a dot segment intact, and the URL parser would resolve it.
  if (id !== undefined && /^\.*$/.test(id)) throw createEndpointError('notFound', endpoint, 'needs a valid id');
  const path = endpoint.pathTemplate.replace('{id}', encodeURIComponent(id ?? ''));
  // The commas of a list parameter are separators, so they stay unencoded.
  const search = query ? `?${new URLSearchParams(query).toString().replaceAll('%2C', ',')}` : '';
  return `${adsApiUrl}${path}${search}`;
}
