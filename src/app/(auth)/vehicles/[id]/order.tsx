export { StickerOrderScreen as default } from '@/features/orders/form/StickerOrderScreen';
