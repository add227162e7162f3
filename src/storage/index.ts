export {
  clearAccountStorage,
  defineAccountValue,
  defineDeviceValue,
  selectStorageAccount,
  useStoredValue,
  type StoredValue,
} from './storedValue';
