import { Buffer } from 'node:buffer';
import { URL } from 'node:url';
import { z } from 'zod';

import { parseInput } from '../http/reply';
import type { ApiRequest } from './apiRequest';

const DEFAULT_PAGE_SIZE = 50;

const offsetSchema = z
  .string()
  .transform((token) => Number(/^offset=(\d+)$/.exec(Buffer.from(token, 'base64url').toString())?.[1]))
  .pipe(z.int('page.token is invalid.'));

const pageQuerySchema = z.object({
  'page.size': z.coerce.number().int().min(1).max(1000).default(DEFAULT_PAGE_SIZE),
  'page.token': offsetSchema.default(0),
});

interface Page<Item> {
  data: Item[];
  pagination: { next_url: string | null; previous_url: string | null };
}

function createPageUrl(requestUrl: URL, offset: number): string {
  const url = new URL(requestUrl.href);
  url.searchParams.set('page.token', Buffer.from(`offset=${offset}`).toString('base64url'));
  return url.href;
}

/** Only the items of the requested page are passed to `serialize`. */
export function createPage<Item, Json>(
  { url, query, behavior }: ApiRequest,
  items: readonly Item[],
  serialize: (item: Item) => Json,
): Page<Json> {
  const { 'page.size': requestedSize, 'page.token': offset } = parseInput(pageQuerySchema, query);
  const size = Math.min(requestedSize, behavior.maxPageSize);
  return {
    data: items.slice(offset, offset + size).map(serialize),
    pagination: {
      next_url: offset + size < items.length ? createPageUrl(url, offset + size) : null,
      previous_url: offset > 0 ? createPageUrl(url, Math.max(0, offset - size)) : null,
    },
  };
}
