import { waitFor } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';

import { subscribeToLinks } from './links';

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));

test.each(['dormer://agent-link?code=DANA2345', 'dormer:///agent-link?code=DANA2345'])(
  'the launch link %s is reported as a path',
  async (url) => {
    const listener = jest.fn();
    jest.mocked(getInitialURL).mockResolvedValue(url);

    subscribeToLinks(listener);

    await waitFor(() => expect(listener).toHaveBeenCalledWith('/agent-link?code=DANA2345'));
  },
);
