export { NotFoundScreen } from './NotFoundScreen';
export { RenderErrorScreen } from './RenderErrorScreen';
