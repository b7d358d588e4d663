import { createTable, defineColumn } from './builders/tables';
import { layOutColumns } from './tableLayout';

/** `windowWidth` less the page margins and the cell padding. */
function layOutBalance(paise, windowWidth, fontScale = 1) {
  const columns = [
    defineColumn('Account', 'text', 'title', () => 'Cash'),
    defineColumn('Opening', 'amount', 'detail', () => paise),
    defineColumn('Debit', 'amount', 'primary', () => paise),
    defineColumn('Credit', 'amount', 'primary', () => paise),
  ];
  const table = createTable({ id: 'accounts', title: '', columns }, [{}], 'Total');
  return layOutColumns(table, [], windowWidth - 58, fontScale);
}

it('shows only the primary columns on a phone', () => {
  expect(layOutBalance(730_675_000, 390)).toMatchObject({
    visible: [{ label: 'Debit' }, { label: 'Credit' }],
    isStacked: false,
  });
});

it('shows every column on a tablet', () => {
  expect(layOutBalance(730_675_000, 768).hasHiddenColumns).toBe(false);
});

it('widens the figure columns when the window has width to spare', () => {
  const getLastColumnWidth = (windowWidth) => layOutBalance(730_675_000, windowWidth).visible.at(-1).width;

  expect(getLastColumnWidth(1180)).toBeGreaterThan(getLastColumnWidth(390));
});

it('stacks amounts in crores below the title on a narrow phone', () => {
  expect(layOutBalance(12_345_678_900, 320).isStacked).toBe(true);
});

it('stacks when a large font leaves the title too little room', () => {
  expect(layOutBalance(730_675_000, 390, 1.3).isStacked).toBe(true);
});
