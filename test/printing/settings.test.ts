import { createMemoryStorage } from '../../dev/node/storage';
import {
  addPrinter,
  getDefaultPrinter,
  INITIAL_SETTINGS,
  removePrinter,
} from '../../src/features/printing/services/settings';
import { getPrinterStore } from '../../src/features/printing/services/store';
import { createWifiPrinter, wifiFormSchema } from '../../src/features/printing/services/wifiForm';

const COUNTER = { name: 'Counter', transport: 'bt', address: '66:22:B3:5C:91:E4' };
const OFFICE = { name: 'Office', transport: 'usb', address: '0416:5011' };
const addCounter = (settings) => addPrinter(settings, 'counter', COUNTER);
const addOffice = (settings) => addPrinter(settings, 'office', OFFICE);

describe('saved printers', () => {
  it('keeps the first printer as the default when another is added', () => {
    expect(getDefaultPrinter(addOffice(addCounter(INITIAL_SETTINGS))).id).toBe('counter');
  });

  it('falls back on a remaining printer when the default is removed', () => {
    const settings = { ...addOffice(addCounter(INITIAL_SETTINGS)), defaultPrinterId: 'office' };

    expect(getDefaultPrinter(removePrinter(settings, 'office')).id).toBe('counter');
  });

  it('renames a printer that is added again', () => {
    const settings = addPrinter(addCounter(INITIAL_SETTINGS), 'other', { ...COUNTER, name: 'Front' });

    expect(settings.printers).toMatchObject([{ id: 'counter', name: 'Front' }]);
  });
});

describe('printer store', () => {
  it('restores concurrent changes after a restart', async () => {
    const storage = createMemoryStorage();
    await Promise.all([addCounter, addOffice].map(getPrinterStore(storage).updateSettings));

    const restartedStore = getPrinterStore({ ...storage });

    expect((await restartedStore.getSettings()).printers).toMatchObject([COUNTER, OFFICE]);
  });

  it('keeps its settings when a write fails', async () => {
    const store = getPrinterStore({
      ...createMemoryStorage(),
      setItem: () => Promise.reject(new Error('Full')),
    });

    await expect(store.updateSettings(addCounter)).rejects.toThrow('Full');
    expect(await store.getSettings()).toEqual(INITIAL_SETTINGS);
  });
});

describe('WiFi form', () => {
  const values = { host: '192.168.1.87', port: '9100', name: '' };

  it.each(['192.168.1', '192.168.1.256', '192.168.1.87:9100', 'printer'])('rejects the host "%s"', (host) => {
    expect(() => wifiFormSchema.validateSync({ ...values, host })).toThrow('printing.form.hostInvalid');
  });

  it.each(['0', '65536', '91.5', '-1'])('rejects the port "%s"', (port) => {
    expect(() => wifiFormSchema.validateSync({ ...values, port })).toThrow('printing.form.portInvalid');
  });

  it('removes the leading zeros that a self-test page prints', () => {
    const validValues = wifiFormSchema.validateSync({ ...values, host: ' 192.168.001.087 ' });

    expect(createWifiPrinter(validValues, 'WiFi printer').address).toBe('192.168.1.87:9100');
  });
});
