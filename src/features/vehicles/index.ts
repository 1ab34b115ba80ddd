// The screens import other features, so routes import them directly and this file stays acyclic.
export { VehicleForm } from './form/VehicleForm';
export { formatShortCode } from './shared/formatShortCode';
export { PausedBanner } from './shared/PausedBanner';
export { getUnreadLabel } from './shared/VehicleCard';
export { VehicleDisc } from './shared/VehicleDisc';
export { describeVehicleOption, VehiclePickerSheet } from './shared/VehiclePickerSheet';
export { VehicleScope, type VehicleScreenProps } from './shared/VehicleScope';
export { useVehicle, useVehicleList } from './shared/vehicleQueries';
