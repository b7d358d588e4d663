import { calculateGstinCheckCharacter, type PartyType, type Unit } from '../../src/domain';

/** Completes the first 14 characters of a made-up GSTIN. */
const createGstin = (body: string) => body + calculateGstinCheckCharacter(body);

export const SAMPLE_PROFILE = {
  name: 'Sample Stores',
  gstin: createGstin('29ABCDE1234F1Z'),
  stateCode: '29',
  address: '12 Market Road, Mysuru 570001',
  upiId: 'sample@bank',
  bankDetails: 'Sample Bank, Market Road\nAccount 000011112222, IFSC SAMP0000001',
  terms: 'Goods are exchanged within 7 days with this bill.',
};

type ItemEntry = [name: string, sku: string, unit: Unit, saleRupees: number, gstPercent: number, hsn: string];

export const SAMPLE_ITEMS: ItemEntry[] = [
  ['Milk 500 ml', 'MLK-500', 'pcs', 28, 0, '0401'],
  ['Bread', 'BRD-01', 'pcs', 45, 0, '1905'],
  ['Eggs, 6', 'EGG-06', 'box', 48, 0, '0407'],
  ['Sugar', 'SUG-01', 'kg', 46, 5, '1701'],
  ['Tea 250 g', 'TEA-250', 'pcs', 140, 5, '0902'],
  ['Biscuits', 'BIS-01', 'pcs', 30, 5, '1905'],
  ['Basmati rice', 'RICE-01', 'kg', 120, 5, '1006'],
  ['Toor dal', 'DAL-01', 'kg', 165, 5, '0713'],
  ['Wheat flour 5 kg', 'ATT-05', 'pcs', 260, 5, '1101'],
  ['Sunflower oil', 'OIL-SF', 'ltr', 152, 5, '1512'],
  ['देसी घी 500 ml', 'GHE-500', 'pcs', 340, 5, '0405'],
  ['Filter coffee 200 g', 'COF-200', 'pcs', 185, 5, '0901'],
  ['Turmeric powder 100 g', 'TUR-100', 'pcs', 38, 5, '0910'],
  ['Cashew nuts', 'CSH-01', 'kg', 920, 5, '0801'],
  ['Bath soap', 'SOP-01', 'pcs', 42, 5, '3401'],
  ['Toothpaste 150 g', 'TPS-150', 'pcs', 96, 5, '3306'],
  ['Detergent 1 kg', 'DET-1K', 'pcs', 110, 18, '3402'],
  ['Floor cleaner with lemon fragrance, 2 litre refill pack', 'FLR-2L', 'pcs', 310, 18, '3402'],
  ['LED bulb 9 W', 'LED-09', 'pcs', 100, 18, '8539'],
  ['AA batteries, 4', 'BAT-AA', 'pcs', 72, 18, '8506'],
  ['Cola 750 ml', 'COL-750', 'pcs', 30, 40, '2202'],
];

type PartyEntry = [type: PartyType, name: string, stateCode: string, gstin: string];

export const SAMPLE_PARTIES: PartyEntry[] = [
  ['customer', 'Lakeview Caterers', '29', createGstin('29AAAAA1111A1Z')],
  ['customer', 'Station Hotel', '29', createGstin('29BBBBB2222B1Z')],
  ['customer', 'Corner Bakery', '29', ''],
  ['customer', 'Park School Canteen', '29', ''],
  ['customer', 'Temple Street Tiffins', '29', ''],
  ['customer', 'Hill Road Resort', '33', createGstin('33CCCCC3333C1Z')],
  ['customer', 'Green Nursery', '29', ''],
  ['supplier', 'City Wholesale Market', '29', createGstin('29DDDDD4444D1Z')],
  ['supplier', 'Western Home Supplies', '27', createGstin('27EEEEE5555E1Z')],
];
