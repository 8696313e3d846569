import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

function buildPickedFile({ uri, mimeType = 'application/octet-stream' }, name, size) {
  return { name, size, formPart: { uri, name, type: mimeType } };
}

/** Each method resolves to `{ name, size, formPart }`, where `formPart` goes into a FormData, or to null. */
export const filePicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 0.9,
      // Converts HEIC, which the server cannot decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets ? buildPickedFile(assets[0], assets[0].fileName ?? 'photo', assets[0].fileSize) : null;
  },

  async pickDocument() {
    const { assets } = await getDocumentAsync();
    return assets ? buildPickedFile(assets[0], assets[0].name, assets[0].size) : null;
  },
};
