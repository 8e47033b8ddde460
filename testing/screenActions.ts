import { act, fireEvent, screen } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|link)$/;

/** Presses the last control with this label or text, which is the one in the topmost sheet or dialog. */
export async function press(name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(CONTROL_ROLES, { name });
  await act(async () => void fireEvent.press(controls[controls.length - 1]));
}

/** Replaces the text of the input with this label, then leaves it. */
export async function fill(label: string | RegExp, text: string): Promise<void> {
  const matches = await screen.findAllByLabelText(label);
  const input = matches.findLast((element) => String(element.type) === 'TextInput');
  await act(async () => void fireEvent.changeText(input, text));
  await act(async () => void fireEvent(input, 'blur'));
}

/** Flips the last switch with this label. */
export async function toggle(label: string | RegExp): Promise<void> {
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => void fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on)));
}
