import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextInput } from './TextInput';

it('moves the focus to the next input on the return key', () => {
  render(<TextInput label="Name" />);

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

it.each([
  ['the last input', { isLast: true }],
  ['an input that submits its form', { onSubmitEditing: jest.fn() }],
])('gives %s a Done key', (_name, props) => {
  render(<TextInput label="Amount" kind="amount" {...props} />);

  expect(screen.getByLabelText('Amount')).toHaveProp('returnKeyType', 'done');
});
