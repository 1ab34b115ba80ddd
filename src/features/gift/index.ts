export { GiftRow } from './GiftRow';
