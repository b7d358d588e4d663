import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PagedList, Text } from '../../src/components';

let renderedNames;

function ItemRow({ row }) {
  return (
    <Profiler id={row.name} onRender={(name) => renderedNames.push(name)}>
      <Text>{`${row.name} ${row.qty}`}</Text>
    </Profiler>
  );
}

function ItemList({ riceQty }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PagedList
        rows={[
          { name: 'Rice', qty: riceQty },
          { name: 'Salt', qty: 1 },
        ]}
        getKey={(row) => row.name}
        renderRow={(row) => <ItemRow row={row} />}
        empty={<Text>No items</Text>}
      />
    </SafeAreaInsetsContext>
  );
}

beforeEach(async () => {
  renderedNames = [];
  render(<ItemList riceQty={1} />);
  await screen.findByText('Salt 1');
  renderedNames = [];
});

it('renders no row again when a query returns equal rows', () => {
  screen.rerender(<ItemList riceQty={1} />);
  expect(renderedNames).toEqual([]);
});

it('renders only the row that changed', () => {
  screen.rerender(<ItemList riceQty={2} />);
  expect(renderedNames).toEqual(['Rice']);
});
