export * from './account';
export * from './errors';
export * from './generated';
export * from './pagination';
