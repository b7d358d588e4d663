import range from 'lodash/range';

import { createRowReader } from './createRowReader';

function createReader(table) {
  const readPage = jest.fn(({ offset = 0, limit }) => table.slice(offset, offset + limit));
  return { readRows: createRowReader(readPage), readPage };
}

it('returns the first rows up to a growing limit', () => {
  const { readRows } = createReader(range(5));
  expect([2, 4, 6].map(readRows)).toEqual([range(2), range(4), range(5)]);
});

it('reads one page and one overlapping row when the limit grows', () => {
  const { readRows, readPage } = createReader(range(1000));
  readRows(400);

  readRows(440);

  expect(readPage.mock.calls.slice(1)).toEqual([[{ offset: 399, limit: 41 }]]);
});

it('reads nothing when the limit is unchanged', () => {
  const { readRows, readPage } = createReader(range(3));
  readRows(40);

  readRows(40);

  expect(readPage).toHaveBeenCalledTimes(1);
});

it('repeats no row when an insertion shifts the list between pages', () => {
  const table = ['b', 'c', 'd', 'e'];
  const { readRows } = createReader(table);
  readRows(2);

  table.unshift('a');

  expect(readRows(4)).toEqual(['a', 'b', 'c', 'd']);
});
