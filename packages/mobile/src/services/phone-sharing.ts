import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingPort } from './app-services';

/** Both methods share a cache file named `fileName`, because the recipient sees that name. */
export const phoneSharing: SharingPort = {
  async shareImage(imageUri, fileName) {
    const file = new File(Paths.cache, fileName);
    // On iOS, react-native-view-shot returns a path with no scheme.
    const image = new File(imageUri.startsWith('/') ? `file://${imageUri}` : imageUri);
    await image.copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareJson(text, fileName) {
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
