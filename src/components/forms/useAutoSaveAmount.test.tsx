import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { LocaleProvider } from '@/i18n/LocaleProvider';

import { useAutoSaveAmount } from './useAutoSaveAmount';

jest.mock('@/components/ui/Toast', () => ({ showToast: jest.fn() }));

function Providers({ children }) {
  return (
    <LocaleProvider language="en" digitStyle="latin" businessType="food">
      {children}
    </LocaleProvider>
  );
}

function renderWithText(text) {
  const onSave = jest.fn(async () => true);
  const options = { savedText: '12.000', rule: { isRequired: false }, onSave };
  const { result, unmount } = renderHook(() => useAutoSaveAmount(options), { wrapper: Providers });
  act(() => result.current.inputProps.onChangeText(text));
  return { result, unmount, onSave };
}

async function enterBackground() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => listener('background'));
}

it('saves the typed value when the app leaves the foreground', async () => {
  const { onSave } = renderWithText('12');

  await enterBackground();

  expect(onSave).toHaveBeenCalledWith('12');
});

it('keeps the typed text when the app leaves the foreground', async () => {
  const { result } = renderWithText('12');

  await enterBackground();

  expect(result.current.inputProps.value).toBe('12');
});

it('saves the typed value on unmount', () => {
  const { unmount, onSave } = renderWithText('7.5');

  unmount();

  expect(onSave).toHaveBeenCalledWith('7.5');
});

it('reports invalid text that is dropped on unmount', () => {
  const { unmount } = renderWithText('5÷0');

  unmount();

  expect(showToast).toHaveBeenCalledWith({
    outcome: 'error',
    message: '5÷0 was not saved. A number cannot be divided by zero.',
  });
});
