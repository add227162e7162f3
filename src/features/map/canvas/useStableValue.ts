import { useMemo } from 'react';

/** Props cross the WebView bridge as JSON, so equal values arrive as new objects each render. */
export function useStableValue<Value>(value: Value): Value {
  const json = JSON.stringify({ value });
  return useMemo(() => (JSON.parse(json) as { value: Value }).value, [json]);
}
