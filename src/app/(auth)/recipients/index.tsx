export { RecipientsScreen as default } from '@/features/recipients/RecipientsScreen';
