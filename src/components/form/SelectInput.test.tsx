import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '../../i18n';
import { listStateOptions } from './options';
import { OptionSheet } from './SelectInput';

afterEach(() => act(() => i18n.changeLanguage('en')));

it.each([
  ['hi', 'karna', 'कर्नाटक (29)'],
  ['hi', 'कर्ना', 'कर्नाटक (29)'],
  ['en', 'कर्ना', 'Karnataka (29)'],
])('in "%s", a search of the states for "%s" finds "%s"', async (language, search, expectedLabel) => {
  await i18n.changeLanguage(language);
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OptionSheet
        title="State"
        options={listStateOptions()}
        value=""
        onChange={jest.fn()}
        onClose={jest.fn()}
      />
    </SafeAreaInsetsContext>,
  );

  fireEvent.changeText(screen.getByLabelText(i18n.t('common.search')), search);

  expect(screen.getAllByText(/\(\d\d\)$/).map((text) => text.props.children)).toEqual([expectedLabel]);
});
