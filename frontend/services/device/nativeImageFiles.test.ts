import { File } from 'expo-file-system';

import { nativeImageFiles } from './nativeImageFiles';

const mockFileUris = new Set<string>();

jest.mock('expo-file-system', () => {
  class Entry {
    static downloadFileAsync = jest.fn(async (_url, file) => mockFileUris.add(file.uri));

    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockFileUris.has(this.uri);
    }

    create = jest.fn();
    delete = () => mockFileUris.delete(this.uri);
    move = (destination) => this.delete() && mockFileUris.add(destination.uri);
    list = () => [...mockFileUris].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'document', cache: 'cache' } };
});

function downloadImage(imageId: string) {
  return nativeImageFiles.downloadImage({ imageId, url: `https://api.test/images/${imageId}`, headers: {} });
}

beforeEach(() => mockFileUris.clear());

it('stores a photo in the document directory', async () => {
  await downloadImage('image-1');

  expect(nativeImageFiles.findUri('image-1')).toBe('document/photos/image-1.jpg');
});

it('does not treat an interrupted download as a photo', async () => {
  jest.mocked(File.downloadFileAsync).mockImplementationOnce(async (_url, file) => {
    mockFileUris.add(file.uri);
    throw new Error('connection lost');
  });

  await expect(downloadImage('image-1')).rejects.toThrow('connection lost');

  expect(nativeImageFiles.findUri('image-1')).toBeNull();
});

it('deletes the photos that are not listed', async () => {
  await downloadImage('image-1');
  await downloadImage('image-2');

  nativeImageFiles.deleteAllExcept(new Set(['image-2']));

  expect([...mockFileUris]).toEqual(['document/photos/image-2.jpg']);
});
