export { expect } from '@playwright/test';

export * from './accounts';
export { getApiUrl } from './environment';
export { setNetwork, test, waitForStoredCache } from './pages';
export { declareScreen } from './screenshots';
