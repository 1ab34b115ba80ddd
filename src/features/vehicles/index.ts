// The screens import other features, so routes import them directly and this file stays acyclic.
export { VehicleForm } from './form/VehicleForm';
export { formatShortCode } from './common/formatShortCode';
export { PausedBanner } from './common/PausedBanner';
export { getUnreadLabel } from './common/VehicleCard';
export { VehicleDisc } from './common/VehicleDisc';
export { describeVehicleOption, VehiclePickerSheet } from './common/VehiclePickerSheet';
export { VehicleScope, type VehicleScreenProps } from './common/VehicleScope';
export { useVehicle, useVehicleList } from './common/vehicleQueries';
