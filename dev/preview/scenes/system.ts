import type { Scenes } from '../screenshots/scene';

export default {
  'not-found': async ({ open, server }) => open('/no/such/page', await server.createAccount()),

  async 'render-error'({ open, page, server }) {
    // A response of the wrong shape makes the home screen throw.
    await page.route(
      (url) => url.href.startsWith(`${server.url}/vehicles`),
      (route) => route.fulfill({ json: { items: [null] } }),
    );
    await open('/', await server.createAccount());
  },
} satisfies Scenes;
