import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { getDevice } from '@/device';

interface Connectivity {
  hasNetwork: boolean;
  /** False after a request failed to connect, as on Wi-Fi without internet access. */
  isServerReachable: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

function selectIsOffline({ hasNetwork, isServerReachable }: Connectivity): boolean {
  return !hasNetwork || !isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectivity(selectIsOffline);
}

export function isOffline(): boolean {
  return selectIsOffline(useConnectivity.getState());
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectivity.setState({ isServerReachable });
}

/** Feeds the device's network and foreground state to TanStack Query's managers. */
export function watchConnectivity(): () => void {
  const unsubscribeStore = useConnectivity.subscribe(() => onlineManager.setOnline(!isOffline()));
  const unsubscribeNetwork = getDevice().subscribeToNetwork((hasNetwork) =>
    useConnectivity.setState({ hasNetwork, isServerReachable: true }),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    unsubscribeStore();
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
