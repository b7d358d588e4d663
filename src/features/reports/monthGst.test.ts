import { buildBusiness } from '../../../test/support/builders';
import { createJuneShop, JUNE } from '../../../test/support/reportMonth';
import { buildTestReport, formatTable, getFigures } from '../../../test/support/reports';
import { runTask } from '../tasks/runTask';
import { calculateGstr1 } from './gst/gstr1';
import { createGstr1Json } from './gst/gstr1Json';

// Every expected figure was worked out from the vouchers in reportMonth.ts, not copied from a report.

const { database } = createJuneShop();
const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);

it('sums GSTR-1 without the sale billed without GST', async () => {
  expect(getFigures(await buildJuneReport('gstr-1'))).toEqual({ Taxable: 52_300, GST: 9250.5 });
});

it('names the sale billed without GST above GSTR-1', async () => {
  expect((await buildJuneReport('gstr-1')).notices[0].message).toBe('₹100 was billed without GST.');
});

it('groups the HSN summary by code, net of returns', async () => {
  expect(formatTable(await buildJuneReport('hsn-summary'), 'hsn_b2c')).toEqual([
    '0401 | Milk | 0% | PCS | 5 | 150.00 | — | — | — | —',
    '1006 | Rice | 5% | KGS | 21 | 1,050.00 | — | 26.25 | 26.25 | 52.50',
    '8528 | Television | 18% | PCS | 1 | 50,000.00 | 9,000.00 | — | — | 9,000.00',
    '8539 | LED bulb | 18% | PCS | 3 | 300.00 | — | 27.00 | 27.00 | 54.00',
    'Total | 51,500.00 | 9,000.00 | 53.25 | 53.25 | 9,106.50',
  ]);
});

it('pays IGST with what is left of the CGST and SGST credit', async () => {
  expect(formatTable(await buildJuneReport('gst-to-pay'), 'payment')).toEqual([
    'IGST | 9,144.00 | — | 127.75 | 127.75 | 8,888.50 | —',
    'CGST | 53.25 | — | 53.25 | — | — | —',
    'SGST | 53.25 | — | — | 53.25 | — | —',
    'Total | 9,250.50 | — | 181.00 | 181.00 | 8,888.50 | —',
  ]);
});

it('fills tables 3.1 and 3.2 of GSTR-3B', async () => {
  const report = await buildJuneReport('gst-to-pay');

  expect([...formatTable(report, 'outward'), ...formatTable(report, 'interState')]).toEqual([
    '(a) Taxable | 52,150.00 | 9,144.00 | 53.25 | 53.25 | 9,250.50',
    '(c) Nil-rated and exempt | 150.00 | — | — | — | —',
    '(e) Non-GST goods | — | — | — | — | —',
    '30-Goa | 50,000.00 | 9,000.00 | — | — | 9,000.00',
  ]);
});

it('gives a composition business the tax on its turnover', async () => {
  const report = await buildJuneReport('gst-to-pay', {
    business: buildBusiness({ registration: 'composition' }),
  });

  expect(formatTable(report, 'composition')[0]).toBe('Traders and manufacturers, 1% | 524.00');
});

it('writes GSTR-1 in the portal’s shape', async () => {
  const gstr1 = await runTask(calculateGstr1(database, { ...JUNE, gstin: buildBusiness().gstin }));
  const json = await runTask(createGstr1Json(gstr1, '27AAPFU0939F1ZV', '062026'));

  const buildTax = (rt, txval, iamt, camt) => ({ rt, txval, iamt, camt, samt: camt, csamt: 0 });
  const buildItems = (itm_det) => [{ num: 1, itm_det }];
  const registered = { pos: '29', rchrg: 'N', inv_typ: 'R' };
  expect(JSON.parse(JSON.stringify(json))).toEqual({
    gstin: '27AAPFU0939F1ZV',
    fp: '062026',
    b2b: [
      {
        ctin: '29AAGCB7383J1Z4',
        inv: [
          {
            inum: 'INV/2627/0002',
            idt: '05-06-2026',
            val: 1180,
            ...registered,
            itms: buildItems(buildTax(18, 1000, 180, 0)),
          },
        ],
      },
    ],
    b2cl: [
      {
        pos: '30',
        inv: [
          {
            inum: 'INV/2627/0004',
            idt: '12-06-2026',
            val: 118_000,
            itms: buildItems({ rt: 18, txval: 100_000, iamt: 18_000, csamt: 0 }),
          },
        ],
      },
    ],
    b2cs: [
      { sply_ty: 'INTRA', typ: 'OE', pos: '27', ...buildTax(5, 1050, 0, 26.25) },
      { sply_ty: 'INTRA', typ: 'OE', pos: '27', ...buildTax(18, 300, 0, 27) },
    ],
    cdnr: [
      {
        ctin: '29AAGCB7383J1Z4',
        nt: [
          {
            ntty: 'C',
            nt_num: 'CN/2627/0001',
            nt_dt: '20-06-2026',
            val: 236,
            ...registered,
            itms: buildItems(buildTax(18, 200, 36, 0)),
          },
        ],
      },
    ],
    cdnur: [
      {
        typ: 'B2CL',
        ntty: 'C',
        nt_num: 'CN/2627/0002',
        nt_dt: '22-06-2026',
        val: 59_000,
        pos: '30',
        itms: buildItems({ rt: 18, txval: 50_000, iamt: 9000, csamt: 0 }),
      },
    ],
    nil: { inv: [{ sply_ty: 'INTRAB2C', nil_amt: 0, expt_amt: 150, ngsup_amt: 0 }] },
    hsn: {
      hsn_b2b: [
        { num: 1, hsn_sc: '8539', desc: 'LED bulb', uqc: 'PCS', qty: 8, ...buildTax(18, 800, 144, 0) },
      ],
      hsn_b2c: ['0401', '1006', '8528', '8539'].map((hsn_sc) => expect.objectContaining({ hsn_sc })),
    },
    doc_issue: {
      doc_det: [
        {
          doc_num: 1,
          docs: [{ num: 1, from: 'INV/2627/0002', to: 'INV/2627/0006', totnum: 5, cancel: 1, net_issue: 4 }],
        },
        {
          doc_num: 5,
          docs: [{ num: 1, from: 'CN/2627/0001', to: 'CN/2627/0002', totnum: 2, cancel: 0, net_issue: 2 }],
        },
      ],
    },
  });
});
