import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/features/shell/AppProviders';

import '../../../test';
import MapCanvas from './canvas/MapCanvas';
import { CircleEditor } from './CircleEditor';
import type { SearchCircle } from './types';

const CHICAGO = { centerLat: 41.92, centerLng: -87.65, radiusMi: 3 };
const EVANSTON = { centerLat: 42.05, centerLng: -87.69, radiusMi: 3 };

function Providers({ children }: PropsWithChildren) {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  return (
    <SafeAreaProvider initialMetrics={{ frame, insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
      <AppProviders>{children}</AppProviders>
    </SafeAreaProvider>
  );
}

function renderEditor(value: SearchCircle = CHICAGO) {
  const onChange = jest.fn();
  render(<CircleEditor value={value} onChange={onChange} />, { wrapper: Providers });
  return onChange;
}

async function moveCircleOnMap(circle: SearchCircle) {
  await userEvent.press(screen.getByRole('button', { name: 'Adjust on map' }));
  await act(() => screen.UNSAFE_getAllByType(MapCanvas).at(-1)?.props.onCircleChange(circle));
}

test('the plus button adds a mile without dragging', async () => {
  const onChange = renderEditor();

  await userEvent.press(screen.getByRole('button', { name: 'Increase Radius' }));

  expect(onChange).toHaveBeenCalledWith({ ...CHICAGO, radiusMi: 4 });
});

test.each([
  [1, 'Decrease Radius'],
  [50, 'Increase Radius'],
])('at %d mi "%s" is disabled', (radiusMi, name) => {
  renderEditor({ ...CHICAGO, radiusMi });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a circle moved on the map is applied on confirmation', async () => {
  const onChange = renderEditor();
  await moveCircleOnMap(EVANSTON);

  await userEvent.press(screen.getByRole('button', { name: 'Use this area' }));

  expect(onChange).toHaveBeenCalledWith(EVANSTON);
});

test('going back from the map keeps the earlier circle', async () => {
  const onChange = renderEditor();
  await moveCircleOnMap(EVANSTON);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.queryByText('Draw your area')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});

test('a circle in the ocean cannot be confirmed', async () => {
  renderEditor();

  await moveCircleOnMap({ centerLat: 30, centerLng: -50, radiusMi: 3 });

  expect(screen.getByText('Move the circle to a place in the United States.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this area' })).toBeDisabled();
});
