import type { TranslationKey } from '@/locales';

import type { SceneContext } from './scene';

export function pressButton({ page, t }: SceneContext, key: TranslationKey): Promise<void> {
  return page.getByRole('button', { name: t(key) }).click();
}
