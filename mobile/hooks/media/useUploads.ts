import { mediaEndpoints } from '@tandian/contracts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { toRequestError } from '@/http/requestError';
import { useDeviceServices } from '@/services/deviceServices';
import { useApiClient } from '../api/useApiClient';
import { useEndpointQuery } from '../api/useEndpoint';
import { type LocalFile, uploadFile } from './uploadFile';

/** A mutation that uploads one file and returns its media id. Unmounting stops it, and the caller shows its error. */
export function useFileUpload() {
  const apiClient = useApiClient();
  const { media } = useDeviceServices();
  const [percent, setPercent] = useState(0);
  const unmountSignal = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  const mutation = useMutation({
    mutationFn: (file: LocalFile) =>
      uploadFile(file, {
        apiClient,
        media,
        signal: unmountSignal.current,
        onProgress: (value) => setPercent(Math.floor(value)),
      }).catch((error: unknown) => Promise.reject(toRequestError(error))),
    meta: { isErrorHandled: true, keepsQueries: true },
  });
  return { ...mutation, percent };
}

export function useUploadedMedia(mediaId: string) {
  return useEndpointQuery(mediaEndpoints.getUpload, { params: { mediaId } });
}
