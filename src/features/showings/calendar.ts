import { t } from '@lingui/core/macro';
import { addMinutes } from 'date-fns/addMinutes';

import { getDevice } from '@/device';
import type { Showing } from '@/features/deals/types';
import { formatLocality, formatStreet } from '@/features/property-card';
import { showToast } from '@/ui';

import { getStartTime } from './status';

export async function addShowingToCalendar(showing: Showing, counterpartName: string) {
  const { property } = showing;
  const street = formatStreet(property);
  const startDate = new Date(getStartTime(showing));
  const device = getDevice();
  try {
    const result = await device.addCalendarEvent({
      title: t`Showing: ${street}`,
      location: [property.address, formatLocality(property)].filter(Boolean).join(', '),
      notes: t`With ${counterpartName}`,
      startDate,
      endDate: addMinutes(startDate, showing.durationMinutes),
      timeZone: property.timeZone,
    });
    if (result === 'saved') showToast({ message: t`Added to your calendar` });
    if (result === 'denied') {
      showToast({
        message: t`Allow calendar access to add this showing.`,
        tone: 'neutral',
        action: { label: t`Settings`, onPress: () => void device.openSettings() },
      });
    }
  } catch {
    showToast({ message: t`We couldn’t open your calendar.`, tone: 'danger' });
  }
}
