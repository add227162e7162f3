import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { mmkv } from '@/storage/storedValue';

import { device, renderRoute, stubApi } from '../../../test';
import { createLetter } from '../../../test/dealFactories';
import { pressButton } from '../../../test/forms';
import { MAX_BASE64_LENGTH } from './compressImage';

jest.mock('expo-image-manipulator', () => jest.requireActual('../../../test/fakeImageManipulator'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

const STORED_IMAGE_DATA = 'U3RvcmVkSW1hZ2U=';

async function openEmptyForm() {
  stubApi('get', '/approval-letter/summary', { letter: null });
  await renderRoute('/approval-letter');
}

async function openStoredLetter(letter = createLetter()) {
  stubApi('get', '/approval-letter/summary', { letter });
  stubApi('get', '/approval-letter', { ...letter, imageData: STORED_IMAGE_DATA });
  await renderRoute('/approval-letter');
  await screen.findByRole('button', { name: 'Open the letter' });
}

async function chooseFile(uri: string) {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [{ uri }] });
  await pressButton('Choose photo');
}

async function pressTakePhoto(granted: boolean) {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  await pressButton('Take photo');
}

test('a 12-megapixel photo is uploaded within the limit', async () => {
  const requests = stubApi('put', '/approval-letter', createLetter());
  await openEmptyForm();

  await chooseFile('file:///cache/photo.jpg');
  fireEvent.changeText(screen.getByLabelText('Lender'), 'Lakeshore Bank');
  fireEvent.changeText(screen.getByLabelText('Approved amount'), '500k');
  await pressButton('Valid through');
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2099, 0, 1));
  await pressButton('Save letter');

  await waitFor(() => expect(requests[0]?.body.amount).toBe(500_000));
  expect(requests[0]?.body.imageData.length).toBeLessThanOrEqual(MAX_BASE64_LENGTH);
});

test('the chosen file and every compressed copy are deleted', async () => {
  await openEmptyForm();

  await chooseFile('file:///cache/photo.jpg');

  await screen.findByRole('button', { name: 'Open the letter' });
  expect(device.deleteTemporaryFile.mock.calls.flat()).toEqual([
    'file:///cache/photo.jpg',
    'file:///cache/1800x2400-0.8.jpg',
    'file:///cache/1800x2400-0.55.jpg',
    'file:///cache/1500x2000-0.5.jpg',
  ]);
});

test('a file that is not an image is refused with the cause', async () => {
  await openEmptyForm();

  await chooseFile('file:///cache/letter.pdf');

  expect(await screen.findByText(/couldn’t open that image/)).toBeOnTheScreen();
});

test('saving without a photo asks for one', async () => {
  await openEmptyForm();

  await pressButton('Save letter');

  expect(await screen.findByText('Add a photo of the letter.')).toBeOnTheScreen();
});

test('granted camera access opens the camera', async () => {
  await openEmptyForm();

  await pressTakePhoto(true);

  expect(await screen.findByRole('button', { name: 'Capture' })).toBeOnTheScreen();
});

test('denied camera access leads to Settings', async () => {
  await openEmptyForm();

  await pressTakePhoto(false);
  await pressButton('Open Settings');

  expect(device.openSettings).toHaveBeenCalled();
});

test('the expiry is shown as its calendar date', async () => {
  await openStoredLetter(createLetter({ expiresOn: '2027-06-30' }));

  expect(screen.getByText('Valid through Jun 30, 2027')).toBeOnTheScreen();
});

test('a change of details does not upload the image again', async () => {
  const requests = stubApi('patch', '/approval-letter', createLetter());
  await openStoredLetter();

  await pressButton('Update letter');
  fireEvent.changeText(await screen.findByLabelText('Approved amount'), '520000');
  await pressButton('Save letter');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      lender: 'Lakeshore Bank',
      amount: 520_000,
      expiresOn: '2099-06-30',
    }),
  );
});

test('the stored cache holds the details but not the image', async () => {
  const readStorage = () =>
    mmkv
      .getAllKeys()
      .map((key) => mmkv.getString(key))
      .join();

  await openStoredLetter();

  await waitFor(() => expect(readStorage()).toContain('Lakeshore Bank'));
  expect(readStorage()).not.toContain(STORED_IMAGE_DATA);
});
