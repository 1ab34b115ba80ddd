export { AddVehicleScreen as default } from '@/features/vehicles/form/AddVehicleScreen';
