export { OrderAddressScreen as default } from '@/features/orders/tracking/OrderAddressScreen';
