import { useEffect } from 'react';

import { queryClient } from '@/api';
import { useRealtimeEvent } from '@/realtime';

import { eraseClient, eraseFormerClients, eraseRefusedClient } from './clientAccess';

interface LinkEvent {
  buyerId: string;
  hasAccess: boolean;
}

/** Keeps former clients off an agent's phone. It is mounted once, while an agent is signed in. */
export function ClientAccessEffects() {
  useEffect(() => queryClient.getQueryCache().subscribe(eraseRefusedClient), []);
  useRealtimeEvent('connected', () => void eraseFormerClients());
  useRealtimeEvent<LinkEvent>('link.updated', ({ buyerId, hasAccess }) => {
    if (hasAccess) void eraseFormerClients();
    else eraseClient(buyerId);
  });
  return null;
}
