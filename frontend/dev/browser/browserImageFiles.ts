import type { ImageFiles } from '@/services/device/types';

const KEY_PREFIX = 'pictostep-dev.photo.';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in localStorage as data URLs. */
export const browserImageFiles: ImageFiles = {
  findUri: (imageId) => localStorage.getItem(KEY_PREFIX + imageId),

  async downloadImage({ imageId, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const dataUrl = await readDataUrl(await response.blob());
    localStorage.setItem(KEY_PREFIX + imageId, dataUrl);
    return dataUrl;
  },

  deleteAllExcept(imageIds) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX) && !imageIds.has(key.slice(KEY_PREFIX.length))) localStorage.removeItem(key);
    }
  },

  createUploadPart: async (uri) => (await fetch(uri)).blob(),
};
