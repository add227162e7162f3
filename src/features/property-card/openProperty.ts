import { router } from 'expo-router';

export interface PropertyContext {
  /** The set whose match the detail screen explains. */
  setId?: string;
  /** The client on whose behalf an agent is looking. */
  buyerId?: string;
}

export function openProperty(propertyId: string, { setId, buyerId }: PropertyContext = {}): void {
  router.push({ pathname: '/properties/[propertyId]', params: { propertyId, setId, buyerId } });
}
