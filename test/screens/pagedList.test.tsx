import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ListRow, ListSheet, PagedList, Text } from '../../src/components';

let renderedNames;

function ItemRow({ name, trailing }) {
  return (
    <Profiler id={name} onRender={() => renderedNames.push(name)}>
      <ListRow title={name} trailing={trailing} />
    </Profiler>
  );
}

describe.each([
  ['a PagedList', PagedList],
  ['a ListSheet', (props) => <ListSheet title="Items" onPick={() => {}} onClose={() => {}} {...props} />],
])('%s', (_name, List) => {
  function ItemList({ riceQty }) {
    return (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <List
          rows={[
            { name: 'Rice', qty: riceQty },
            { name: 'Salt', qty: 1 },
          ]}
          getKey={(row) => row.name}
          renderRow={(row) => <ItemRow name={row.name} trailing={<Text>{row.qty}</Text>} />}
          empty={<Text>No items</Text>}
        />
      </SafeAreaInsetsContext>
    );
  }

  beforeEach(async () => {
    renderedNames = [];
    render(<ItemList riceQty={1} />);
    await screen.findByText('Salt');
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
});
