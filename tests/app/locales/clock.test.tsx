import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { renderApp, server } from '../../support';

test('quiet hours follow a change to the 12-hour clock on return to the app', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  await account.request('PATCH', '/preferences', { quietStart: '22:00', quietEnd: '07:00' });
  await renderApp({ account, path: '/preferences' });
  await screen.findByText('22:00');

  getCalendars.mockReturnValue([{ ...getCalendars()[0], uses24hourClock: false }]);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('10:00 pm')).toBeOnTheScreen();
});
