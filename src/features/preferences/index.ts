export {
  describeArea,
  describeCriteria,
  describePriceRange,
  purposeIcons,
  purposeLabels,
} from './labels';
export { usePreferenceSetsQuery } from './queries';
export { describeTendency } from './tendencies';
