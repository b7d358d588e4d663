import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DateDialog } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const createDialog = (onPick = jest.fn()) => (
  <DateDialog title="Date" value="2026-04-01" onPick={onPick} onCancel={jest.fn()} />
);

beforeEach(() => jest.clearAllMocks());

it('does not open the dialog again when its parent renders', () => {
  render(createDialog());

  screen.rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the date in India to the latest onPick', () => {
  const onPick = jest.fn();
  render(createDialog());
  screen.rerender(createDialog(onPick));
  const [[{ onChange }]] = DateTimePickerAndroid.open.mock.calls;

  onChange({ type: 'set' }, new Date('2026-04-09T20:00:00Z'));

  expect(onPick).toHaveBeenCalledWith('2026-04-10');
});
