import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function scanCode(text) {
  fireEvent(await screen.findByTestId('viewfinder'), 'scan', text);
}
