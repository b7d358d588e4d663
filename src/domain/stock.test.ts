import { calculateStockPosition } from '.';

it('weights the average cost by quantity', () => {
  const position = calculateStockPosition([
    { qty: '10', rate: '50' },
    { qty: '10', rate: '70' },
  ]);

  expect(position).toEqual({ qtyMilli: 20_000, avgCostMicro: 60_000_000, stockValuePaise: 120_000 });
});

it('takes the incoming rate as the average when stock returns to exactly zero', () => {
  expect(calculateStockPosition([{ qty: '-5' }, { qty: '5', rate: '70' }])).toEqual({
    qtyMilli: 0,
    avgCostMicro: 70_000_000,
    stockValuePaise: 0,
  });
});

it('removes a returned purchase at its original cost', () => {
  const position = calculateStockPosition([
    { qty: '10', rate: '50' },
    { qty: '10', rate: '100' },
    { qty: '-10', rate: '100' },
  ]);

  expect(position.stockValuePaise).toBe(50_000);
});

it('keeps the average when a purchase return would make the value negative', () => {
  const position = calculateStockPosition([
    { qty: '3', rate: '10' },
    { qty: '-2', rate: '100' },
  ]);

  expect(position.avgCostMicro).toBe(10_000_000);
});

// The figures come from Odoo's public tests of average-cost valuation.
it.each([
  [[{ qty: '10', rate: '10' }, { qty: '10', rate: '20' }, { qty: '-15' }], 7500],
  [[{ qty: '-1' }, { qty: '1', rate: '15' }], 0],
  [
    [
      { qty: '1', rate: '1.00' },
      { qty: '1', rate: '1.00' },
      { qty: '1', rate: '1.01' },
    ],
    301,
  ],
  [[{ qty: '1000', rate: '0.17' }, { qty: '800', rate: '0.23' }, { qty: '-1000' }, { qty: '-800' }], 0],
  [
    [
      { qty: '2', rate: '4.63' },
      { qty: '5', rate: '3.04' },
    ],
    2446,
  ],
  [[{ qty: '-10' }, { qty: '5', rate: '10' }], -5000],
])('matches published stock value %#', (moves, stockValuePaise) => {
  expect(calculateStockPosition(moves).stockValuePaise).toBe(stockValuePaise);
});
