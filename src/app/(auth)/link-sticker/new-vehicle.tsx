export { NewVehicleScreen as default } from '@/features/linkSticker/NewVehicleScreen';
