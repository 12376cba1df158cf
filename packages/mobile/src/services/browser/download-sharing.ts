import type { SharingPort } from '../app-services';

/** Safari reads an object URL some time after the click, once the listener allows the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

export const downloadSharing: SharingPort = {
  shareImage: async (imageUri, fileName) => downloadUrl(imageUri, fileName),
  async shareJson(text, fileName) {
    const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    downloadUrl(url, fileName);
    setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  },
};
