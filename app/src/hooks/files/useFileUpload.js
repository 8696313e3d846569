import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../context/ServicesContext';
import { ApiError } from '../../services/apiClient';

const UPLOAD_TIMEOUT_MS = 300_000;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/**
 * A mutation that calls `pickFile`, posts the file to `path` and passes the response to `onUploaded`.
 * `progress` is the fraction sent, or null while nothing is uploading.
 */
export function useFileUpload({
  path,
  pickFile,
  maxMegabytes,
  tooLargeCode,
  onUploaded,
  ...mutationOptions
}) {
  const api = useApi();
  const [progress, setProgress] = useState(null);

  async function uploadFile() {
    const file = await pickFile();
    if (!file) return;
    if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw new ApiError({
        code: tooLargeCode,
        message: `file size ${file.size} exceeds ${maxMegabytes} MB`,
      });
    }
    const body = new FormData();
    body.append('file', file.formPart);
    setProgress(0);
    const response = await api.postForm(path, body, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => setProgress(event.progress ?? 0),
    });
    await onUploaded(response);
  }

  const mutation = useMutation({
    mutationFn: uploadFile,
    onMutate: () => setProgress(null),
    ...mutationOptions,
  });
  return { ...mutation, progress: mutation.isPending ? progress : null };
}
