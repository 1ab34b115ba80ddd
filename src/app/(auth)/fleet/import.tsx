export { ImportScreen as default } from '@/features/fleet/files/ImportScreen';
