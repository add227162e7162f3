import { RefusedWriteNotice } from './RefusedWriteNotice';

/** What runs beside the navigator on every screen. The root layout renders it once. */
export function RootEffects() {
  return <RefusedWriteNotice />;
}
