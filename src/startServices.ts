import '@/i18n';
import '@/features/queuedWrites';

import { startReachabilityProbe } from '@/api/client';
import { watchConnectivity } from '@/api/connectivity';
import { setDevice, type Device } from '@/device';
import { startWriteQueue } from '@/offline/queueRunner';
import { startRealtime } from '@/realtime/socket';
import { startSession } from '@/session/lifecycle';

/** Starts everything that runs outside the React tree. Returns a function that stops it. */
export function startServices(device: Device): () => void {
  setDevice(device);
  const stopFunctions = [
    watchConnectivity(),
    startReachabilityProbe(),
    startWriteQueue(),
    startRealtime(),
    startSession(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
