export { usePurchaseSync } from './usePurchaseSync';
export { VehicleChecklistScreen } from './VehicleChecklistScreen';
