import type { Scenes } from '../screenshots/scene';

export default {
  appearance: async ({ open, server }) => open('/account/appearance', await server.createAccount()),
  language: async ({ open, server }) => open('/account/language', await server.createAccount()),
} satisfies Scenes;
