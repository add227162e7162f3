import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { getDevice } from '@/device';

export const MAX_BASE64_LENGTH = 700 * 1024;

/** Best first. Quality gives way before size, because small print needs the pixels. */
const ENCODING_STEPS = [
  { maxEdge: 2400, quality: 0.8 },
  { maxEdge: 2400, quality: 0.55 },
  { maxEdge: 2000, quality: 0.5 },
  { maxEdge: 1600, quality: 0.5 },
  { maxEdge: 1200, quality: 0.45 },
];

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (width ? context.resize({ width }) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(source: ImageRef, maxEdge: number, quality: number): Promise<string> {
  const scale = Math.min(1, maxEdge / Math.max(source.width, source.height));
  const image = await renderImage(source, Math.round(source.width * scale));
  try {
    const file = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    getDevice().deleteTemporaryFile(file.uri);
    return file.base64!;
  } finally {
    image.release();
  }
}

/**
 * Returns the base64 text of an upright JPEG within the limit, and deletes the temporary file at
 * `uri`, so that no copy of the letter stays on disk.
 */
export async function compressImage(uri: string): Promise<string> {
  // Decoding applies the orientation tag, so the width and height below are the upright ones.
  const source = await renderImage(uri).finally(() => getDevice().deleteTemporaryFile(uri));
  try {
    for (const { maxEdge, quality } of ENCODING_STEPS) {
      const imageData = await encodeJpeg(source, maxEdge, quality);
      if (imageData.length <= MAX_BASE64_LENGTH) return imageData;
    }
  } finally {
    source.release();
  }
  throw new Error(`No encoding step fits MAX_BASE64_LENGTH=${MAX_BASE64_LENGTH}`);
}

export function toImageUri(imageData: string): string {
  return `data:image/jpeg;base64,${imageData}`;
}
