import type { Post } from '../data/model';
import { requireFound } from '../http/reply';
import type { ApiRequest } from './apiRequest';

const THUMBNAIL_COUNT = 6;
const DESTINATION = { type: 'URL', url: 'https://example.com/', call_to_action: 'Learn More' };

function getImageUrl(post: Post, { url }: ApiRequest): string {
  return `${url.origin}/thumbnails/${post.thumbnailIndex % THUMBNAIL_COUNT}.png`;
}

function createCreative({ type, headline }: Post, imageUrl: string): object {
  const image = { media: { type: 'URL', url: imageUrl } };
  switch (type) {
    case 'IMAGE':
      return { type, headline, destination: DESTINATION, image };
    case 'VIDEO': {
      const video = { media: { type: 'URL', url: 'https://example.com/video.mp4' } };
      return { type, headline, destination: DESTINATION, video, thumbnail: image };
    }
    case 'CAROUSEL':
      return {
        type,
        headline,
        carousel: [1, 2].map((number) => ({ caption: `Card ${number}`, destination: DESTINATION, image })),
      };
    case 'TEXT':
      return { type, headline, body: headline, text_format: 'PLAIN_TEXT' };
  }
}

export function getStructuredPost(request: ApiRequest): object {
  const { login, id } = request;
  const storedPost = login.posts.get(id);
  const post = requireFound(storedPost?.isLegacy ? undefined : storedPost);
  const creative = createCreative(post, getImageUrl(post, request));
  return { data: { id, profile_id: login.redditUserId, created_at: login.createdAt, allow_comments: false, creative } };
}

export function getLegacyPost(request: ApiRequest): object {
  const { login, id } = request;
  const post = requireFound(login.posts.get(id));
  const imageUrl = post.type === 'TEXT' ? null : getImageUrl(post, request);
  return {
    data: {
      id,
      type: post.type,
      headline: post.headline,
      profile_id: login.redditUserId,
      created_at: login.createdAt,
      thumbnail_url: imageUrl,
      content: imageUrl ? [{ media_url: imageUrl, destination_url: DESTINATION.url }] : [],
    },
  };
}
