import { z } from 'zod/v3';

import type { EntityList } from '@/core/adsApi';
import type { Schema } from '@/core/parseJson';

import { createEndpointError } from './responseErrors';
import type { RedditRequest, SendRequest } from './sendRequest';

const MAX_PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 200;
/** Validating a full page in one task would delay touches and other responses by several frames. */
const VALIDATION_BATCH_SIZE = 100;

interface Page<Item> {
  items: Item[];
  nextUrl: string | null;
}

interface PageFormat<Item> {
  /** Leaves the records unvalidated. */
  envelopeSchema: Schema<Page<unknown>>;
  recordSchema: Schema<Item>;
}

/** `dataSchema` converts the `data` of a page to its records. A record that fails `recordSchema` fails its page. */
export function createPageFormat<Item>(dataSchema: Schema<unknown[]>, recordSchema: Schema<Item>): PageFormat<Item> {
  const envelopeSchema = z
    .object({ data: dataSchema, pagination: z.object({ next_url: z.string().nullish() }).nullish() })
    .transform(({ data, pagination }) => ({ items: data, nextUrl: pagination?.next_url || null }));
  return { envelopeSchema, recordSchema };
}

/** A record that fails `recordSchema` becomes null, so that it does not fail its page. */
export function createListFormat<Item>(recordSchema: Schema<Item>): PageFormat<Item | null> {
  return createPageFormat(z.array(z.unknown()), recordSchema.nullable().catch(null));
}

export function toEntityList<Item>(records: (Item | null)[]): EntityList<Item> {
  const items = records.filter((record) => record !== null);
  return { items, unreadableCount: records.length - items.length };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function fetchPage<Item>(
  sendRequest: SendRequest,
  request: RedditRequest,
  { envelopeSchema, recordSchema }: PageFormat<Item>,
): Promise<Page<Item>> {
  const { items: records, nextUrl } = await sendRequest(request, envelopeSchema);
  const items: Item[] = [];
  for (const record of records) {
    const result = recordSchema.safeParse(record);
    if (!result.success) throw createEndpointError('badResponse', request.endpoint, 'returned an invalid record');
    items.push(result.data);
    if (items.length % VALIDATION_BATCH_SIZE === 0) await yieldToEventLoop();
  }
  return { items, nextUrl };
}

export function fetchFirstPage<Item>(
  sendRequest: SendRequest,
  request: RedditRequest,
  format: PageFormat<Item>,
): Promise<Page<Item>> {
  const pageSize = request.endpoint.maxPageSize ?? MAX_PAGE_SIZE;
  return fetchPage(sendRequest, { ...request, query: { ...request.query, 'page.size': String(pageSize) } }, format);
}

/** Follows each `next_url` with the same method and body. Rejects unless every page was read. */
export async function fetchAllPages<Item>(
  sendRequest: SendRequest,
  request: RedditRequest,
  format: PageFormat<Item>,
): Promise<Item[]> {
  let page = await fetchFirstPage(sendRequest, request, format);
  const pages = [page];
  const followedUrls = new Set<string>();
  while (page.nextUrl !== null) {
    if (followedUrls.has(page.nextUrl))
      throw createEndpointError('badResponse', request.endpoint, 'returned a next_url that loops');
    if (pages.length === MAX_PAGE_COUNT)
      throw createEndpointError('pageLimitExceeded', request.endpoint, `has more than ${MAX_PAGE_COUNT} pages`);
    followedUrls.add(page.nextUrl);
    page = await fetchPage(sendRequest, { ...request, pageUrl: page.nextUrl }, format);
    pages.push(page);
  }
  return pages.flatMap(({ items }) => items);
}
