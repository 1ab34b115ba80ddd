import { act, screen, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { renderApp, server } from '../../support';

const [initialCalendar] = getCalendars();

beforeEach(() => {
  getCalendars.mockReturnValue([initialCalendar]);
  AppState.addEventListener.mockClear();
});

/** The user changes the phone's settings and returns to the app. */
function changeCalendar(settings) {
  getCalendars.mockReturnValue([{ ...initialCalendar, ...settings }]);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
}

test('quiet hours follow a change to the 12-hour clock on return to the app', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  await account.request('PATCH', '/preferences', { quietStart: '22:00', quietEnd: '07:00' });
  await renderApp({ account, path: '/preferences' });
  await screen.findByText('22:00');

  changeCalendar({ uses24hourClock: false });

  expect(await screen.findByText('10:00 pm')).toBeOnTheScreen();
});

test('a time zone that changed in the background is sent on return to the app', async () => {
  const account = await server.createAccount();
  const getTimezone = async () => (await account.request('GET', '/preferences')).timezone;
  await renderApp({ account });
  await waitFor(async () => expect(await getTimezone()).toBe('Europe/London'));

  changeCalendar({ timeZone: 'Europe/Madrid' });

  await waitFor(async () => expect(await getTimezone()).toBe('Europe/Madrid'));
});
