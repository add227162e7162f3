import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  addEventListener.mockClear();
});

test('Android back calls onBack and does not leave the screen', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(onBack));

  const isHandled = addEventListener.mock.calls[0]![1]({} as never);

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test('without onBack, Android back is left to the navigator', () => {
  renderHook(() => useAndroidBack(undefined));

  expect(addEventListener).not.toHaveBeenCalled();
});
