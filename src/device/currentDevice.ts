import type { Device } from './types';

let currentDevice: Device | undefined;

export function setDevice(device: Device): void {
  currentDevice = device;
}

export function getDevice(): Device {
  if (!currentDevice) throw new Error('getDevice() was called before setDevice()');
  return currentDevice;
}
