import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { resolvePhotoUrl } from '@/features/property/photoUrl';
import { isOnMarket } from '@/features/property/status';
import { Photo } from '@/ui';

interface CoverPhotoProps extends PropsWithChildren {
  property: Schemas['PropertySummary'];
  className: string;
}

/** The first photo, faded if the home can no longer be bought. Children are overlays. */
export function CoverPhoto({ property, className, children }: CoverPhotoProps) {
  const [photo] = property.photos;
  return (
    <Photo uri={photo && resolvePhotoUrl(photo)} className={className}>
      {!isOnMarket(property) && <View className="absolute inset-0 bg-white/55" />}
      {children}
    </Photo>
  );
}
