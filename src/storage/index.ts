export {
  clearAccountStorage,
  defineAccountValue,
  defineDeviceValue,
  selectStorageAccount,
  useStoredValue,
} from './storedValue';
