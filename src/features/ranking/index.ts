export { useAttributeLabel } from './attributeLabels';
