export { OfferScreen as default } from '@/features/offers/OfferScreen';
