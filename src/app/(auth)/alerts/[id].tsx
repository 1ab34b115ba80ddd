export { AlertDetailScreen as default } from '@/features/alerts/detail/AlertDetailScreen';
