export { AddressScreen } from './address/AddressScreen';
export { ShipmentTimeline } from './tracking/ShipmentTimeline';
