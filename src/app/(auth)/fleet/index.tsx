export { FleetScreen as default } from '@/features/fleet/console/FleetScreen';
