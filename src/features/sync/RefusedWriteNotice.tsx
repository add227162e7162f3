import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeRefusedWrite, useRefusedWrites } from '@/offline';

export function RefusedWriteNotice() {
  const [write] = useRefusedWrites();
  useEffect(() => {
    if (write) AccessibilityInfo.announceForAccessibility(describeRefusedWrite(write).reason);
  }, [write]);
  return null;
}
