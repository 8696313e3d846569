import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** Opens the share sheet for `content`, an ArrayBuffer. */
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    await file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
