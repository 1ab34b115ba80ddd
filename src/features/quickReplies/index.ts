export { ReplyTextSheet } from './ReplyTextSheet';
