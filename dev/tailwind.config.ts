export { default } from '../tailwind.config';
