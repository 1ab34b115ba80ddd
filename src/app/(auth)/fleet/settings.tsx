export { FleetSettingsScreen as default } from '@/features/fleet/settings/FleetSettingsScreen';
