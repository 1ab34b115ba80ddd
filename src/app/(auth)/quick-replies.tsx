export { QuickRepliesScreen as default } from '@/features/quickReplies/QuickRepliesScreen';
