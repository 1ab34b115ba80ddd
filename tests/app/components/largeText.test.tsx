import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp, server } from '../../support';

const initialWindow = Dimensions.get('window');

function setWindow(window) {
  act(() => Dimensions.set({ window: { ...initialWindow, ...window } }));
}

afterEach(() => setWindow({}));

async function openVehicleForm(fontScale: number) {
  setWindow({ width: 320, fontScale });
  await renderApp({ account: await server.createAccount(), path: '/vehicles/new' });
  return screen.findByLabelText('Nickname');
}

test('a field shows its example at the default text size', async () => {
  const field = await openVehicleForm(1);

  expect(field).toHaveProp('placeholder', 'For example, Blue hatch');
});

test('a field drops an example that large text would cut off', async () => {
  const field = await openVehicleForm(2);

  expect(field).not.toHaveProp('placeholder');
});

test('text in the fixed footer grows to 150%', async () => {
  await openVehicleForm(2);

  expect(screen.getByText('Save and get code')).toHaveProp('maxFontSizeMultiplier', 1.5);
});

test('text in the scrolling content grows to 200%', async () => {
  await openVehicleForm(2);

  expect(screen.getByText('Visible to anyone who scans')).toHaveProp('maxFontSizeMultiplier', 2);
});
