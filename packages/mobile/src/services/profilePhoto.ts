import { queryOptions, skipToken } from '@tanstack/react-query';

import type { PickedPhoto } from '../platform/photoPicker/types';
import type { ApiClient, Authorize } from './api/apiClient';
import { readData } from './api/readData';
import { uploadFormData } from './api/uploadFormData';
import type { Me } from './types';

/** Loads the photo as a data URI: it needs the bearer token, and must also show offline. */
export function getProfilePhotoQuery(api: ApiClient, photoUrl: string | null) {
  return queryOptions({
    queryKey: ['me', 'photo', photoUrl],
    queryFn: photoUrl === null ? skipToken : ({ signal }) => fetchPhoto(api, signal),
    // Each upload has a new URL.
    staleTime: 'static',
  });
}

interface PhotoUploadOptions {
  serverUrl: string;
  authorize: Authorize;
  photo: PickedPhoto;
  onProgress: (fraction: number) => void;
}

export async function uploadProfilePhoto({
  serverUrl,
  authorize,
  photo,
  onProgress,
}: PhotoUploadOptions): Promise<Me> {
  const formData = new FormData();
  formData.append('photo', photo.file as Blob);
  const responseText = await authorize(headers =>
    uploadFormData({ url: `${serverUrl}/me/photo`, headers, formData, onProgress }),
  );
  return JSON.parse(responseText) as Me;
}

async function fetchPhoto(api: ApiClient, signal: AbortSignal): Promise<string> {
  const blob = await readData(api.GET('/me/photo', { parseAs: 'blob', signal }));
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo response could not be read.'));
    reader.readAsDataURL(blob);
  });
}
