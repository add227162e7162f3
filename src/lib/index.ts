export * from './dates';
export * from './numbers';
export * from './phones';
export * from './timeZones';
