import { expect, type Page } from '@playwright/test';

import { getDateAhead } from './deals';
import { chooseDate, pressButton } from './locators';

/** A JPEG APP1 segment whose only Exif tag is Orientation 6: rotate 90 degrees clockwise. */
const PORTRAIT_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);
const JPEG_SIGNATURE_LENGTH = 2;

/** A grainy 4032x3024 photo of several megabytes: a page with a dark top, lying on its side. */
export async function createPortraitPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    const context = canvas.getContext('2d')!;
    const grain = context.createImageData(canvas.width, canvas.height);
    const pixels = new Uint32Array(grain.data.buffer);
    for (let index = 0; index < pixels.length; index += 1) {
      pixels[index] = 0xff000000 + 0x010101 * (228 + Math.floor(Math.random() * 16));
    }
    context.putImageData(grain, 0, 0);
    context.setTransform(0, -1, 1, 0, 0, canvas.height);
    context.fillRect(0, 0, canvas.height, 400);
    context.font = '64px serif';
    for (let y = 700; y < 3700; y += 120) {
      context.fillText(
        'We are pleased to pre-approve you for a mortgage of $500,000 on these terms.',
        300,
        y,
      );
    }
    return canvas.toDataURL('image/jpeg', 0.95);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return Buffer.concat([
    jpeg.subarray(0, JPEG_SIGNATURE_LENGTH),
    PORTRAIT_SEGMENT,
    jpeg.subarray(JPEG_SIGNATURE_LENGTH),
  ]);
}

export function measureImage(page: Page, imageData: string) {
  return page.evaluate(async (dataUrl) => {
    const image = await createImageBitmap(await (await fetch(dataUrl)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const [red = 255] = context.getImageData(image.width / 2, 20, 1, 1).data;
    return { height: image.height, aspectRatio: image.width / image.height, hasDarkTop: red < 50 };
  }, `data:image/jpeg;base64,${imageData}`);
}

/** Fills in and saves the letter form: $500,000, valid for 60 days. */
export async function fillLetter(page: Page, photo: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'letter.jpg', mimeType: 'image/jpeg', buffer: photo });
  await expect(page.getByRole('button', { name: 'Open the letter' })).toBeVisible();
  await page.getByLabel('Lender').fill('Lakeshore Bank');
  await page.getByLabel('Approved amount').fill('$500k');
  await chooseDate(page, 'Valid through', getDateAhead(60));
  await pressButton(page, 'Save letter');
}
