export { BlockedScannersScreen as default } from '@/features/account';
