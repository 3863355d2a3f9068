import { mediaEndpoints, type MediaKind, type Upload, UPLOAD_CHUNK_SIZE } from '@tandian/contracts';
import type { ApiClient } from '@/http/apiClient';
import { RequestError } from '@/http/requestError';
import type { MediaService } from '@/services/media/mediaService';
import { getUploadMediaId, recordUpload } from '@/stores/uploadStore';

/** Allows for a slow connection, and for the conversion that precedes the response to the last chunk. */
const CHUNK_TIMEOUT_MS = 90_000;

export interface LocalFile {
  uri: string;
  kind: MediaKind;
  /** In seconds. */
  duration?: number | null;
}

interface UploadOptions {
  apiClient: ApiClient;
  media: MediaService;
  signal?: AbortSignal;
  onProgress: (percent: number) => void;
}

/** Returns null when the file has no upload, or the server has deleted it as abandoned. */
async function findStartedUpload(uri: string, { apiClient, signal }: UploadOptions): Promise<Upload | null> {
  const mediaId = getUploadMediaId(uri);
  if (!mediaId) {
    return null;
  }
  return apiClient
    .callEndpoint(mediaEndpoints.getUpload, { params: { mediaId } }, signal)
    .catch((error: RequestError) => (error.code === 'not_found' ? null : Promise.reject(error)));
}

/** Uploads the bytes that the server does not have yet, and returns the media id. */
export async function uploadFile({ uri, ...declaration }: LocalFile, options: UploadOptions): Promise<string> {
  const { apiClient, media, signal, onProgress } = options;
  const size = await media.getFileSize(uri).catch(() => 0);
  if (!size) {
    throw new RequestError('media_unavailable', 'the local file is missing or empty');
  }
  let upload = await findStartedUpload(uri, options);
  if (!upload) {
    upload = await apiClient.callEndpoint(mediaEndpoints.createUpload, { body: { ...declaration, size } }, signal);
    recordUpload(uri, upload.id);
  }
  while (upload.url === null) {
    // When every byte is stored but the conversion was interrupted, sending the last byte again restarts it.
    const start: number = Math.min(upload.offset, size - 1);
    const length = Math.min(UPLOAD_CHUNK_SIZE, size - start);
    onProgress((100 * start) / size);
    upload = await apiClient.sendRequest<Upload>({
      method: 'put',
      url: upload.uploadUrl,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Content-Range': `bytes ${start}-${start + length - 1}/${size}`,
      },
      data: await media.readFileChunk(uri, start, length),
      timeout: CHUNK_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ loaded }) => onProgress((100 * (start + loaded)) / size),
    });
  }
  return upload.id;
}
