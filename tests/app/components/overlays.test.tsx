import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { press, renderApp, server } from '../../support';

async function openFabMenu() {
  await renderApp({ account: await server.createAccount() });
  await press('Add');
  await screen.findByRole('button', { name: 'Link printed sticker' });
}

test('Android Back closes the FAB menu', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openFabMenu();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.queryByRole('button', { name: 'Link printed sticker' })).toBeNull();
});

test('an overlay hides the screen behind it from screen readers', async () => {
  await openFabMenu();

  expect(screen.queryByRole('heading', { name: 'Vehicles' })).toBeNull();
});

test('an overlay does not cover a screen that opens above its own', async () => {
  await openFabMenu();

  act(() => router.push('/account/language'));

  expect(await screen.findByRole('heading', { name: 'Language' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Link printed sticker' })).toBeNull(),
  );
});

test('a dialog moves the screen reader to its title', async () => {
  await renderApp({ account: await server.createAccount(), path: '/account' });
  await press('Sign out');
  const title = await screen.findByRole('heading', { name: 'Sign out?' });

  fireEvent(title, 'layout');

  const [target, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([target.props.children, eventType]).toEqual(['Sign out?', 'focus']);
});
