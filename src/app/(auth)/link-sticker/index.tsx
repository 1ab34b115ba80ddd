export { LinkStickerScreen as default } from '@/features/linkSticker/LinkStickerScreen';
