import { messages } from '@/locales/messages';

/** Returns entries such as "vehicles.delete.title {{nickname}}", sorted. */
function listKeysWithPlaceholders(tree, prefix = '') {
  return Object.entries(tree)
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') return listKeysWithPlaceholders(value, `${prefix}${key}.`);
      const placeholders = [...new Set(value.match(/{{\w+}}|%{\w+}/g))].sort();
      return [`${prefix}${key}`, ...placeholders].join(' ');
    })
    .sort();
}

describe.each(['es', 'de', 'fr'])('%s', (language) => {
  test.each(Object.keys(messages.en))(
    '%s has the keys and placeholders of English',
    (namespace) => {
      expect(listKeysWithPlaceholders(messages[language][namespace])).toEqual(
        listKeysWithPlaceholders(messages.en[namespace]),
      );
    },
  );
});

test('no message is empty', () => {
  expect(JSON.stringify(messages).match(/"\w+":"\s*"/g)).toBeNull();
});

test('French punctuation cannot wrap away from its word', () => {
  expect(JSON.stringify(messages.fr).match(/\S+ [?!:;»]|« \S+/g)).toBeNull();
});
