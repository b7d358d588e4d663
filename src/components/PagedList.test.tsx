import { act, render, screen } from '@testing-library/react-native';

import { i18n } from '../i18n';
import { PagedList } from './PagedList';
import { Text } from './Text';

/** Like many rows, it gets its text from a service and does not subscribe to the language. */
function MethodRow({ method }) {
  return <Text>{i18n.t(`common.methods.${method}`)}</Text>;
}

afterEach(() => act(() => i18n.changeLanguage('en')));

it('translates its rows when the language changes', async () => {
  await render(
    <PagedList
      rows={['cash']}
      getKey={String}
      renderRow={(method) => <MethodRow method={method} />}
      empty={null}
    />,
  );

  await act(() => i18n.changeLanguage('hi'));

  expect(screen.getByText('नकद')).toBeTruthy();
});
