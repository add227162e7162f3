import { getDevice } from '@/device';

/** A photo is a full URL, or a path on the API server. */
export function resolvePhotoUrl(photo: string): string {
  return photo.startsWith('/') ? `${getDevice().apiUrl}${photo}` : photo;
}
