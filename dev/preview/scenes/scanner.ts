import { NOTICE_STATES, THEME_IDS, THEMED_STATES } from '../../tools/scannerStates';
import type { Scene, Scenes } from '../screenshots/scene';

const themeScenes = THEME_IDS.slice(1).map((themeId): [string, Scene] => [
  `theme${themeId}`,
  (context) => THEMED_STATES.form({ ...context, themeId }),
]);

export default {
  ...THEMED_STATES,
  ...NOTICE_STATES,
  ...Object.fromEntries(themeScenes),
} satisfies Scenes;
