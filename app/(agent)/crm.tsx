export { CrmScreen as default } from '@/features/crm/CrmScreen';
