import { toMultipartRequest } from './multipart';

describe('toMultipartRequest', () => {
  it('encodes every body field except onProgress', () => {
    const { body } = toMultipartRequest({
      url: '/images',
      body: { id: 'image-1', file: 'data', onProgress: jest.fn() },
    });

    expect([...body.entries()]).toEqual([
      ['id', 'image-1'],
      ['file', 'data'],
    ]);
  });

  it.each([
    [0.4, 0.4],
    [undefined, 0],
    [1.9, 1],
  ])('reports progress %s as %s', (progress, expectedFraction) => {
    const onProgress = jest.fn();

    toMultipartRequest({ url: '/images', body: { onProgress } }).onUploadProgress({ progress });

    expect(onProgress).toHaveBeenCalledWith(expectedFraction);
  });
});
