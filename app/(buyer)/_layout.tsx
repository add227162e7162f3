export { BuyerLayout as default } from '@/features/shell/GroupLayouts';
