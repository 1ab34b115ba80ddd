export { AddFleetVehicleScreen as default } from '@/features/fleet/vehicles/AddFleetVehicleScreen';
