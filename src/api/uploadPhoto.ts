import type {PickedPhoto} from '@/device';

import type {ApiClient} from './apiClient';
import {type UploadMediaData, type UploadedMedia, uploadMedia} from './generated';

/** A photo of several megabytes needs far longer than other calls on a slow connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

interface UploadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

export async function uploadPhoto(
  client: ApiClient,
  photo: PickedPhoto,
  {signal, onProgress}: UploadOptions,
): Promise<UploadedMedia> {
  const formData = new FormData();
  photo.appendTo(formData, 'file');
  const response = await uploadMedia({
    client,
    // The generated serializer would turn React Native's file reference into a JSON string.
    body: {} as UploadMediaData['body'],
    bodySerializer: () => formData,
    // Outside a browser axios defaults to a URL-encoded type. The platform adds the boundary.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  return response.data;
}
