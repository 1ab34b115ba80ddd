export { GiftAddressScreen as default } from '@/features/gift/GiftAddressScreen';
