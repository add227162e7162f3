import { render, screen, userEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { AppProviders } from '@/features/shell/AppProviders';

import { device } from '../../../test';
import { PlaceSearch } from './PlaceSearch';

jest.mock('expo-location');

function renderSearch() {
  const onSelect = jest.fn();
  render(<PlaceSearch onSelect={onSelect} />, { wrapper: AppProviders });
  return onSelect;
}

function stubLocation(result: { latitude: number; longitude: number } | 'denied' | 'failure') {
  const permission = { granted: result !== 'denied' } as Location.LocationPermissionResponse;
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(async () => {
    if (typeof result === 'string') throw new Error('Location services are disabled.');
    return { coords: result } as Location.LocationObject;
  });
}

function pressMyLocation() {
  return userEvent.press(screen.getByRole('button', { name: 'Use my location' }));
}

test('a chosen suggestion is reported and the field clears', async () => {
  const onSelect = renderSearch();

  await userEvent.paste(screen.getByLabelText('City or ZIP code'), 'Portland');
  await userEvent.press(await screen.findByText('Portland, ME'));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ detail: 'Maine' }), 'search');
  expect(screen.getByLabelText('City or ZIP code')).toHaveDisplayValue('');
});

test('the search key picks the first suggestion', async () => {
  const onSelect = renderSearch();

  await userEvent.type(screen.getByLabelText('City or ZIP code'), '60614', { submitEditing: true });

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ zips: ['60614'] }), 'search');
});

test('an unknown name says what to try', async () => {
  renderSearch();

  await userEvent.paste(screen.getByLabelText('City or ZIP code'), 'Chicgao');

  expect(await screen.findByText(/We couldn’t find “Chicgao”/)).toBeOnTheScreen();
});

test('a granted location selects the nearest ZIP', async () => {
  stubLocation({ latitude: 41.92, longitude: -87.65 });
  const onSelect = renderSearch();

  await pressMyLocation();

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ zips: ['60614'] }), 'location');
});

test('a denied location offers the system settings', async () => {
  stubLocation('denied');
  renderSearch();

  await pressMyLocation();
  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.openSettings).toHaveBeenCalled();
});

test.each([
  ['failure' as const, /We couldn’t find your location/],
  [{ latitude: 51.5, longitude: -0.12 }, /Dormer covers the United States/],
])('a location result of %j is explained', async (result, expectedMessage) => {
  stubLocation(result);
  renderSearch();

  await pressMyLocation();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
