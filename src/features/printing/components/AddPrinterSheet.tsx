import { useState } from 'react';

import { IconTile, ListRow, RowGroup, Sheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import type { TransportName } from '../../../services/printing';
import { findPrinter, type NewPrinter, type PrinterSettings } from '../services/settings';
import { FindPrinterSheet } from './FindPrinterSheet';
import { TRANSPORT_STYLES } from './transportStyles';
import { WifiPrinterSheet } from './WifiPrinterSheet';

const TRANSPORT_NAMES: TransportName[] = ['bt', 'usb', 'wifi'];

interface AddPrinterSheetProps {
  settings: PrinterSettings;
  onAdd: (printer: NewPrinter) => Promise<void>;
  onClose: () => void;
}

/** Asks how the printer connects, then searches for it or takes its address. */
export function AddPrinterSheet({ settings, onAdd, onClose }: AddPrinterSheetProps) {
  const { t } = useTranslation();
  const { printerTransports } = useServices();
  const [transportName, setTransportName] = useState<TransportName | null>(null);

  if (transportName === 'wifi') return <WifiPrinterSheet onSave={onAdd} onClose={onClose} />;

  const transport = transportName && printerTransports[transportName];
  if (transportName && transport) {
    return (
      <FindPrinterSheet
        transportName={transportName}
        transport={transport}
        isSaved={(address) => findPrinter(settings, transportName, address) !== undefined}
        onPick={(printer) => void onAdd({ ...printer, transport: transportName })}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={t('printing.chooseTransport')} onClose={onClose}>
      <RowGroup>
        {TRANSPORT_NAMES.filter((name) => printerTransports[name]).map((name) => (
          <ListRow
            key={name}
            title={t(`printing.${name}.name`)}
            subtitle={t(`printing.${name}.description`)}
            leading={<IconTile name={TRANSPORT_STYLES[name].icon} tone={TRANSPORT_STYLES[name].tone} />}
            onPress={() => setTransportName(name)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
