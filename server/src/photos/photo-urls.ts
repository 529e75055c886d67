import type { Photo } from '@hearthcut/core/schemas/photos';

export function toPhoto(id: string): Photo {
  return { id, url: `/photos/${id}`, thumbnailUrl: `/photos/${id}/thumbnail` };
}

export function getAvatarUrl(photoId: string | null): string | null {
  return photoId && toPhoto(photoId).thumbnailUrl;
}
