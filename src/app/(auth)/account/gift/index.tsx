export { GiftScreen as default } from '@/features/gift/GiftScreen';
