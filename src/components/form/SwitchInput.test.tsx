import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchInput } from './SwitchInput';

it('toggles when its label is pressed', () => {
  const onChange = jest.fn();
  render(<SwitchInput label="Track stock" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Track stock'));

  expect(onChange.mock.calls).toEqual([[true]]);
});
