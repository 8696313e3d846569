import { useAdapters } from '../../context/ServicesContext';
import { useFileUpload } from '../core/useFileUpload';

/** @param {(photo: import('../../services/generated/api').PhotoResponse) => void} onUploaded */
export function usePhotoUpload(onUploaded) {
  const { filePicker } = useAdapters();
  return useFileUpload({
    path: '/photos',
    pickFile: filePicker.pickPhoto,
    maxMegabytes: 15,
    tooLargeCode: 'photo_too_large',
    onUploaded,
  });
}
