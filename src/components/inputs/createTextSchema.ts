import { string, type StringSchema } from 'yup';

import type { Translate } from '@/locales';
import { countCharacters } from '@/utils/characters';

/** A trimmed string of at most `limit` characters. Chain `.required(message)` where needed. */
export function createTextSchema(t: Translate, limit: number): StringSchema {
  return string()
    .trim()
    .test(
      'limit',
      t('common.field.tooLong', { limit }),
      (text = '') => countCharacters(text) <= limit,
    );
}
