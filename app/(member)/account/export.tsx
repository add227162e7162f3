export { ExportDataScreen as default } from '@/features/account/ExportDataScreen';
