export { RecipientVehiclesScreen as default } from '@/features/recipients/RecipientVehiclesScreen';
