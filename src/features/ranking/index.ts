export { useAttributeLabel } from './attributeLabels';
export { rerankCachedMatches } from './rerankCachedMatches';
