import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { queryClient } from '@/api';
import type { Device } from '@/device';
import { startServices } from '@/startServices';

const routes = require.context('../app');

function App() {
  return (
    <QueryClientProvider client={queryClient}>
      <ExpoRoot context={routes} />
    </QueryClientProvider>
  );
}

export function registerApp(device: Device): void {
  startServices(device);
  registerRootComponent(App);
}
