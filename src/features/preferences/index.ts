export {
  describeArea,
  describeCriteria,
  describePriceRange,
  describeTendency,
  purposeIcons,
  purposeLabels,
} from './labels';
export { usePreferenceSetsQuery } from './queries';
