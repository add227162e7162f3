export { openProperty } from './openProperty';
export { PropertyCard } from './PropertyCard';
export { PropertyRow } from './PropertyRow';
export { PropertyCardSkeletons, PropertyRowSkeletons } from './PropertySkeletons';
export { formatLocality, formatStreet } from './propertyText';
export { PropertyTile } from './PropertyTile';
export { ScoreBadge } from './ScoreBadge';
