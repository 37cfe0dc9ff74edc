import { z, type ZodType } from 'zod';

import type { EntityList } from '@/core/adsApi';

import { createEndpointError } from './responseErrors';
import type { RedditRequest, SendRequest } from './sendRequest';

const MAX_PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 200;

interface Page<Item> {
  items: Item[];
  nextUrl: string | null;
}

/** `dataSchema` converts the `data` of a page to its items. */
export function createPageSchema<Item>(dataSchema: ZodType<Item[]>): ZodType<Page<Item>> {
  return z
    .object({ data: dataSchema, pagination: z.object({ next_url: z.string().nullish() }).nullish() })
    .transform(({ data, pagination }) => ({ items: data, nextUrl: pagination?.next_url || null }));
}

/** A record that fails `recordSchema` becomes null, so that it does not fail its page. */
export function createListPageSchema<Item>(recordSchema: ZodType<Item>): ZodType<Page<Item | null>> {
  return createPageSchema(z.array(recordSchema.nullable().catch(null)));
}

export function toEntityList<Item>(records: (Item | null)[]): EntityList<Item> {
  const items = records.filter((record) => record !== null);
  return { items, unreadableCount: records.length - items.length };
}

export function fetchFirstPage<Item>(
  sendRequest: SendRequest,
  request: RedditRequest,
  pageSchema: ZodType<Page<Item>>,
): Promise<Page<Item>> {
  const pageSize = request.endpoint.maxPageSize ?? MAX_PAGE_SIZE;
  return sendRequest({ ...request, query: { ...request.query, 'page.size': String(pageSize) } }, pageSchema);
}

/** Follows each `next_url` with the same method and body. Rejects unless every page was read. */
export async function fetchAllPages<Item>(
  sendRequest: SendRequest,
  request: RedditRequest,
  pageSchema: ZodType<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchFirstPage(sendRequest, request, pageSchema);
  const pages = [page];
  const followedUrls = new Set<string>();
  while (page.nextUrl !== null) {
    if (followedUrls.has(page.nextUrl))
      throw createEndpointError('badResponse', request.endpoint, 'returned a next_url that loops');
    if (pages.length === MAX_PAGE_COUNT)
      throw createEndpointError('pageLimitExceeded', request.endpoint, `has more than ${MAX_PAGE_COUNT} pages`);
    followedUrls.add(page.nextUrl);
    page = await sendRequest({ ...request, pageUrl: page.nextUrl }, pageSchema);
    pages.push(page);
  }
  return pages.flatMap(({ items }) => items);
}
