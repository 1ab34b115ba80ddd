export { InboxScreen as default } from '@/features/alerts/inbox/InboxScreen';
