import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharer } from '../device';
import { EXPORT_DIRECTORY_NAME } from './cachedFiles';

export const phoneSharer: Sharer = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareJsonFile(fileName, content) {
    // The file stays until sign-out, because an Android app reads it after the share sheet closes.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
