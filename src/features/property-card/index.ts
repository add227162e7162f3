export { openProperty } from './openProperty';
export { PropertyCard } from './PropertyCard';
export { PropertyFacts } from './PropertyFacts';
export { PropertyRow } from './PropertyRow';
export { PropertyCardSkeletons, PropertyRowSkeletons } from './PropertySkeletons';
export { formatLocality, formatStreet, listPropertyFacts } from './propertyText';
export { PropertyTile } from './PropertyTile';
export { ScoreBadge } from './ScoreBadge';
