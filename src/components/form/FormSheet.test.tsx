import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressAndroidBack } from '../../../test/support/backButton';
import { confirmAction, ConfirmationHost } from '../confirmation';
import { FormSheet } from './FormSheet';
import { TextInput } from './TextInput';

const QUESTION = 'Leave without saving?';

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

const CLOSING_ACTIONS = [
  ['the close button', () => pressButton('Close')],
  ['Android back', pressAndroidBack],
  // The library reports the index -1 after both gestures.
  [
    'a swipe or a tap on the backdrop',
    () => act(async () => screen.UNSAFE_getByType(BottomSheetModal).props.onChange(-1)),
  ],
];

function NoteSheet({ isOpen = true, onClose }) {
  const [note, setNote] = useState('');
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {isOpen && (
        <FormSheet title="New note" isDirty={note !== ''} onClose={onClose}>
          <TextInput label="Note" value={note} onChangeText={setNote} />
        </FormSheet>
      )}
      <ConfirmationHost />
    </SafeAreaInsetsContext>
  );
}

function renderSheet(typedText) {
  const onClose = jest.fn();
  render(<NoteSheet onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Note'), typedText);
  return onClose;
}

it.each(CLOSING_ACTIONS)('asks before %s closes a changed form', async (_name, closeSheet) => {
  const onClose = renderSheet('Deliver at noon');

  await closeSheet();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('keeps the typed text when the user chooses to keep editing', async () => {
  const onClose = renderSheet('Deliver at noon');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Deliver at noon');
  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the user discards the changes', async () => {
  const onClose = renderSheet('Deliver at noon');
  await pressButton('Close');

  await pressButton('Discard changes');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('withdraws the confirmation when a finished save closes the sheet', async () => {
  const onClose = renderSheet('Deliver at noon');
  await pressButton('Close');

  screen.rerender(<NoteSheet isOpen={false} onClose={onClose} />);

  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

it("keeps another action's confirmation when the sheet closes", async () => {
  const onClose = renderSheet('Deliver at noon');
  await pressButton('Close');
  await act(
    async () => void confirmAction({ title: 'Save on this date?', message: '', confirmLabel: 'Save' }),
  );

  screen.rerender(<NoteSheet isOpen={false} onClose={onClose} />);

  expect(screen.getByText('Save on this date?')).toBeOnTheScreen();
});

it('closes an unchanged form without asking', async () => {
  const onClose = renderSheet('');

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});
