// Only the legacy entry point opens the system's event editor without access to the calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent, CalendarResult } from '../types';

const FIRST_IOS_VERSION_WITHOUT_PROMPT = 17;

export async function addCalendarEvent(event: CalendarEvent): Promise<CalendarResult> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PROMPT;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';

  const { action } = await createEventInCalendarAsync(event);
  if (action === 'saved') return 'saved';
  return action === 'done' ? 'opened' : 'cancelled';
}
