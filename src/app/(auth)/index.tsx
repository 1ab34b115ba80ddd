export { VehiclesScreen as default } from '@/features/vehicles/home/VehiclesScreen';
