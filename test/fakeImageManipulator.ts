/** Stands in for expo-image-manipulator, with an upright 12-megapixel photo as every file. */

interface FakeImage {
  width: number;
  height: number;
}

const PHOTO = { width: 3024, height: 4032 };

function createImage({ width, height }: FakeImage) {
  return {
    width,
    height,
    release() {},
    // The length of the text follows the pixel count and the quality, as a JPEG's does.
    saveAsync: async ({ compress }: { compress: number }) => ({
      uri: `file:///cache/${width}x${height}-${compress}.jpg`,
      base64: 'A'.repeat(Math.round((width * height * compress) / 3)),
    }),
  };
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source: string | FakeImage) {
    let size = typeof source === 'string' ? PHOTO : source;
    const context = {
      resize({ width }: { width: number }) {
        size = { width, height: Math.round((size.height * width) / size.width) };
        return context;
      },
      async renderAsync() {
        if (String(source).endsWith('.pdf')) throw new Error('The file is not an image');
        return createImage(size);
      },
      release() {},
    };
    return context;
  },
};
