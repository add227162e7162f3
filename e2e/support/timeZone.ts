/** The browser's time zone, which can be on another date than the test runner's. */
export const TIME_ZONE = 'America/Chicago';
