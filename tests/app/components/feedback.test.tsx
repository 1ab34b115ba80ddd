import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/components';

import { renderApp, server } from '../../support';

test('the offline strip says "Back online" on reconnection, then leaves', async () => {
  const app = await renderApp({ account: await server.createAccount() });
  await app.goOffline();
  await screen.findByText('Offline');

  await app.goOnline();

  expect(screen.getByText('Back online')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Back online')).toBeNull());
});

test('a toast is shown and announced', async () => {
  await renderApp({ account: await server.createAccount() });

  act(() => showToast('Short code copied'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Short code copied/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Short code copied');
});
