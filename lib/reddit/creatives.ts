import { z } from 'zod/v3';

import type { ReadOptions } from '@/core/adsApi';
import type { AdCreative } from '@/core/entities';
import type { Schema } from '@/core/parseJson';
import { hasErrorCode } from '@/core/requestError';

import { ENDPOINTS } from './endpoints';
import { optionalTextSchema } from './fieldSchemas';
import type { RedditRequest, SendRequest } from './sendRequest';

const formatSchema = z.enum(['IMAGE', 'VIDEO', 'CAROUSEL', 'TEXT', 'UNKNOWN']).catch('UNKNOWN');

const imageUrlSchema = z
  .object({ media: z.object({ url: optionalTextSchema }).nullish() })
  .nullish()
  .transform((image) => image?.media?.url ?? null);

const structuredCreativeSchema = z
  .object({
    type: formatSchema,
    headline: optionalTextSchema,
    thumbnail: imageUrlSchema,
    image: imageUrlSchema,
    carousel: z.array(z.object({ image: imageUrlSchema })).nullish(),
  })
  .transform(({ type, headline, thumbnail, image, carousel }): AdCreative => ({
    headline,
    format: type,
    thumbnail: thumbnail ?? image ?? carousel?.[0]?.image ?? null,
  }));

const structuredPostSchema = z
  .object({ creative: structuredCreativeSchema.nullish() })
  .transform(({ creative }) => creative ?? null);

const legacyPostSchema = z
  .object({
    type: formatSchema,
    headline: optionalTextSchema,
    thumbnail_url: optionalTextSchema,
    content: z.array(z.object({ media_url: optionalTextSchema })).nullish(),
  })
  .transform(({ type, headline, thumbnail_url, content }): AdCreative => {
    const imageUrl = type === 'IMAGE' || type === 'CAROUSEL' ? content?.[0]?.media_url : null;
    return { headline, format: type, thumbnail: thumbnail_url ?? imageUrl ?? null };
  });

async function fetchPost(
  sendRequest: SendRequest,
  request: RedditRequest,
  postSchema: Schema<AdCreative | null>,
): Promise<AdCreative | null> {
  try {
    return (await sendRequest(request, z.object({ data: postSchema }))).data;
  } catch (error) {
    if (hasErrorCode(error, 'notFound', 'refused')) return null;
    throw error;
  }
}

/** An older post may exist only on the deprecated endpoint. */
export async function fetchCreative(
  sendRequest: SendRequest,
  postId: string,
  options?: ReadOptions,
): Promise<AdCreative | null> {
  const request = { ...options, id: postId };
  return (
    (await fetchPost(sendRequest, { ...request, endpoint: ENDPOINTS.structuredPost }, structuredPostSchema)) ??
    (await fetchPost(sendRequest, { ...request, endpoint: ENDPOINTS.legacyPost }, legacyPostSchema))
  );
}
