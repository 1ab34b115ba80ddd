export { LinkedStickers } from './LinkedStickers';
