export { PropertyScreen as default } from '@/features/property/PropertyScreen';
