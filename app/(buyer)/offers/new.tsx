export { NewOfferScreen as default } from '@/features/offers/NewOfferScreen';
