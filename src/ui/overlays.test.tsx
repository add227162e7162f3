import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProviders } from '@/features/shell/AppProviders';

import '../../test';
import { pressButton } from '../../test/forms';
import { Button, confirmAction, LoadingState, ModalWindow, Sheet, showToast, TextField } from '.';

function renderInApp(element?: ReactElement) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <AppProviders>{element}</AppProviders>
    </SafeAreaInsetsContext>,
  );
}

function OpenSheet({ onClosed }: { onClosed?: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      title="Report"
      visible={isVisible}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
    />
  );
}

function askQuestion() {
  const onAnswer = jest.fn();
  act(() => void confirmAction({ title: 'Unlink?', confirmLabel: 'Unlink' }).then(onAnswer));
  return onAnswer;
}

async function pressAndroidBack() {
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1)!, 'requestClose'));
}

test('Android back closes a sheet', async () => {
  const onClosed = jest.fn();
  renderInApp(<OpenSheet onClosed={onClosed} />);

  await pressAndroidBack();

  await waitFor(() => expect(onClosed).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Report')).toBeNull();
});

test('a sheet pads its field and its footer above the keyboard, and keeps the first tap', () => {
  renderInApp(
    <Sheet
      title="Report"
      visible
      onClose={jest.fn()}
      footer={<Button label="Send" onPress={jest.fn()} />}
    >
      <TextField label="Note" />
    </Sheet>,
  );

  const avoidingView = within(screen.UNSAFE_getByProps({ behavior: 'padding' }));
  const scrollView = within(
    avoidingView.UNSAFE_getByProps({ keyboardShouldPersistTaps: 'handled' }),
  );

  expect(scrollView.getByLabelText('Note')).toBeOnTheScreen();
  expect(avoidingView.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('Android back answers a question with no', async () => {
  renderInApp();
  const onAnswer = askQuestion();

  await pressAndroidBack();

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a question asked while a sheet is open is presented from that sheet', () => {
  renderInApp(<OpenSheet />);

  askQuestion();

  expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Unlink?')).toBeOnTheScreen();
});

test('a sheet reports that it has closed only after its modal is gone', async () => {
  const onClosed = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
  renderInApp(<OpenSheet onClosed={onClosed} />);

  await pressButton('Close');

  await waitFor(() => expect(onClosed).toHaveReturnedWith(0));
});

test('a toast shown while a full-screen window is open is drawn in that window', () => {
  renderInApp(<ModalWindow onClose={jest.fn()} />);

  act(() => showToast({ message: 'Saved' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
});

test('a toast shown as a sheet closes stays mounted after the sheet is gone', async () => {
  const onClosed = jest.fn();
  renderInApp(<OpenSheet onClosed={onClosed} />);
  act(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    showToast({ message: 'Sent' });
  });
  const toast = screen.getByText('Sent');

  await waitFor(() => expect(onClosed).toHaveBeenCalled());

  expect(toast).toBeOnTheScreen();
});

test('a toast’s action runs and dismisses the toast', async () => {
  const onPress = jest.fn();
  renderInApp();
  act(() => showToast({ message: 'Dismissed', action: { label: 'Undo', onPress } }));

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Dismissed')).toBeNull();
});

test('a spinner joins the skeleton only when loading is slow', async () => {
  renderInApp(<LoadingState />);

  expect(screen.queryByLabelText('Still loading')).toBeNull();
  expect(await screen.findByLabelText('Still loading')).toBeOnTheScreen();
});
