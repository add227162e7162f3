import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api';
import { getDevice, type PushPermission } from '@/device';

const PERMISSION_KEY = ['push-permission'];

/** Read again on each return to the foreground, because the user may have changed it in Settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => getDevice().push.getPermission(),
    staleTime: 0,
    meta: { persist: false },
  }).data;
}

export async function requestPushPermission(): Promise<void> {
  queryClient.setQueryData(PERMISSION_KEY, await getDevice().push.requestPermission());
}
