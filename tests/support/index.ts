export { fillField, press } from './actions';
export { renderApp } from './renderApp';
export { isolateServer, server } from './server';
export { createTestServices } from './services';
