export { NotFoundScreen as default } from '@/features/system';
