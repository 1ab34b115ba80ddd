import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the field and replaces its text. */
export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
