import { useIsMutating } from '@tanstack/react-query';

import { useAdapters } from '../../context/ServicesContext';
import { useFileUpload } from './useFileUpload';

const mutationKey = ['photoUpload'];

export function useIsUploadingPhoto() {
  return useIsMutating({ mutationKey }) > 0;
}

/** @param {(photo: import('../../services/generated/api').PhotoResponse) => void} onUploaded */
export function usePhotoUpload(onUploaded) {
  const { filePicker } = useAdapters();
  return useFileUpload({
    mutationKey,
    path: '/photos',
    pickFile: filePicker.pickPhoto,
    maxMegabytes: 15,
    tooLargeCode: 'photo_too_large',
    onUploaded,
  });
}
