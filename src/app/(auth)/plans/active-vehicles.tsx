export { ActiveVehiclesScreen as default } from '@/features/plans/ActiveVehiclesScreen';
