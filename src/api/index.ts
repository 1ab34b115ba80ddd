export * from './account';
export * from './alerts';
export * from './errors';
export * from './fleetFeed';
export * from './generated';
export * from './pagination';
export * from './useLoadMore';
