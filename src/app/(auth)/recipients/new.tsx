export { InviteRecipientScreen as default } from '@/features/recipients/InviteRecipientScreen';
