export { ChooseVehicleScreen as default } from '@/features/linkSticker/ChooseVehicleScreen';
