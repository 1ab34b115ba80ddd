export { FilesScreen as default } from '@/features/fleet/files/FilesScreen';
