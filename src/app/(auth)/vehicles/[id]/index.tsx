export { CodeScreen as default } from '@/features/vehicles/code/CodeScreen';
