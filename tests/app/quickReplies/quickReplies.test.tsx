import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';

import type { QuickReplyPage } from '@/api';

import { fillField, press, renderApp, server } from '../../support';

async function openReplies(...texts: string[]) {
  const account = await server.createAccount({ tier: 'ultimate' });
  for (const text of texts) await account.request('POST', '/quick-replies', { text });
  const app = await renderApp({ account, path: '/quick-replies' });
  await screen.findByText(texts[0] ?? 'Reply in your own words');
  const expectStored = (expected: string[]) =>
    waitFor(async () => {
      const { items } = await account.request<QuickReplyPage>('GET', '/quick-replies');
      expect(items.map(({ text }) => text)).toEqual(expected);
    });
  return { app, expectStored };
}

async function pressButtons(...names: string[]) {
  for (const name of names) await press(name);
}

async function saveText(text: string) {
  await fillField('Reply', text);
  await pressButtons('Save');
}

function getShownTexts() {
  return screen.getAllByHintText('Edit, move or delete').map((row) => row.props.accessibilityLabel);
}

test('the first reply is added from the empty state', async () => {
  await openReplies();

  await pressButtons('Add a reply');
  await saveText('Moving it now');

  expect(await screen.findByRole('button', { name: 'Moving it now' })).toBeOnTheScreen();
});

test('a reply is edited in its position', async () => {
  await openReplies('First', 'Second');

  await pressButtons('First', 'Edit');
  await saveText('Changed');

  await waitFor(() => expect(getShownTexts()).toEqual(['Changed', 'Second']));
});

test('a reply is deleted after a confirmation', async () => {
  await openReplies('First', 'Second');

  await pressButtons('First', 'Delete', 'Delete');

  await waitFor(() => expect(getShownTexts()).toEqual(['Second']));
});

test('dropping a dragged reply saves the new order', async () => {
  const { expectStored } = await openReplies('First', 'Second', 'Third');

  fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from: 2, to: 0 });

  expect(getShownTexts()).toEqual(['Third', 'First', 'Second']);
  await expectStored(['Third', 'First', 'Second']);
});

test('Move down reorders without dragging', async () => {
  const { expectStored } = await openReplies('First', 'Second');

  await pressButtons('First', 'Move down');

  await expectStored(['Second', 'First']);
});

test('a reply of 101 characters is refused', async () => {
  await openReplies();

  await pressButtons('Add a reply');
  await saveText('x'.repeat(101));

  expect(await screen.findByText('Use at most 100 characters.')).toBeOnTheScreen();
});

test('saving offline keeps the text', async () => {
  const { app } = await openReplies();
  await pressButtons('Add a reply');
  await app.goOffline();

  await saveText('Moving it now');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Moving it now');
});

test('closing the form with typed text asks first', async () => {
  await openReplies();
  await pressButtons('Add a reply');
  await fillField('Reply', 'Half a rep');

  await pressButtons('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('adding is disabled at ten replies', async () => {
  await openReplies(...'ABCDEFGHIJ');

  expect(screen.getByRole('button', { name: 'Add a reply' })).toBeDisabled();
});

test('Premium sees the locked state', async () => {
  const account = await server.createAccount({ tier: 'premium' });

  await renderApp({ account, path: '/quick-replies' });

  expect(await screen.findByText('Included with Ultimate')).toBeOnTheScreen();
});
