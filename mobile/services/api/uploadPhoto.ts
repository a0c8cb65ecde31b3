import type { Upload, UploadQuery } from '@sro/domain/uploads/schemas';
import { photoPart } from '../photos/photoPart';
import { request } from './request';

const TIMEOUT_MS = 120_000;

export async function uploadPhoto(
  jpegUri: string,
  params: UploadQuery,
  onProgress?: (share: number) => void,
): Promise<Upload> {
  const data = new FormData();
  data.append('file', await photoPart(jpegUri));
  return request({
    url: '/uploads',
    method: 'POST',
    params,
    data,
    timeout: TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
