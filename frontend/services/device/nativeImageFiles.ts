import { Directory, File, Paths } from 'expo-file-system';

import type { ImageFiles } from './types';

// The system can evict Paths.cache, and cards need their photos offline.
function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(imageId: string): File {
  return new File(getPhotoDirectory(), `${imageId}.jpg`);
}

export const nativeImageFiles: ImageFiles = {
  findUri(imageId) {
    const file = getPhotoFile(imageId);
    return file.exists ? file.uri : null;
  },

  // An interrupted download leaves a partial file on Android, so the file is moved only when complete.
  async downloadImage({ imageId, url, headers }) {
    const temporaryFile = new File(Paths.cache, `${imageId}.download`);
    await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
    const photoFile = getPhotoFile(imageId);
    temporaryFile.move(photoFile);
    return photoFile.uri;
  },

  deleteAllExcept(imageIds) {
    for (const file of getPhotoDirectory().list()) {
      if (!imageIds.has(file.name.replace(/\.jpg$/, ''))) file.delete();
    }
  },

  // React Native's FormData reads a file from this descriptor; its types only declare Blob.
  createUploadPart: (uri) => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob),
};
