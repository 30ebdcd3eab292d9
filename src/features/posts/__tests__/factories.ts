import type { MediaAsset, PaidPost } from '@/api/generated/api.schemas';
import { createUserSummary } from '../../../../test/factories';

export function createMediaAsset(): MediaAsset {
  const getUrl = (fileName: string) => `/media/media-1/${fileName}?expires=1&signature=abc`;
  return {
    id: 'media-1',
    kind: 'image',
    status: 'approved',
    url: getUrl('large.jpg'),
    mediumUrl: getUrl('medium.webp'),
    smallUrl: getUrl('small.webp'),
    blurredUrl: getUrl('blurred.webp'),
    width: 1200,
    height: 900,
    durationMs: null,
    blurhash: null,
    rejectionReason: null,
  };
}

export function createPaidPost(overrides: Partial<PaidPost> = {}): PaidPost {
  return {
    type: 'paid_post',
    id: 'post-1',
    star: createUserSummary(),
    title: 'Premiere night',
    caption: '',
    priceCents: 299,
    previewUrls: ['/media/media-2/blurred.webp'],
    images: null,
    visibility: 'visible',
    reviewStatus: null,
    publishedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
