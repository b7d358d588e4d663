import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  Sheet,
  SkeletonRows,
  Text,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import type { FoundPrinter, SearchableTransport } from '../../../services/printing';
import { usePrinterSearch, type SearchState } from '../hooks/usePrinterSearch';
import { TRANSPORT_STYLES } from './transportStyles';

interface ResultsProps {
  transportName: 'bt' | 'usb';
  isSaved: (address: string) => boolean;
  onPick: (printer: FoundPrinter) => void;
}

function SearchResults({ search, transportName, isSaved, onPick }: ResultsProps & { search: SearchState }) {
  const { t } = useTranslation();
  const { icon, tone } = TRANSPORT_STYLES[transportName];
  const help = t(`printing.${transportName}.help`);

  switch (search.status) {
    case 'searching':
      return (
        <>
          <Text color="textSecondary">{t('printing.search.searching')}</Text>
          <SkeletonRows rowCount={3} />
        </>
      );
    case 'off':
    case 'denied':
      return (
        <EmptyState
          icon={icon}
          tone="warning"
          title={t(`printing.search.${search.status}Title`)}
          message={t(`printing.search.${search.status}Message`)}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('printing.search.failedTitle')}
          message={help}
        />
      );
    case 'complete':
      if (search.printers.length === 0) {
        return <EmptyState icon={icon} tone={tone} title={t('printing.search.noneTitle')} message={help} />;
      }
      return (
        <>
          <Text color="textSecondary">{t('printing.search.choose')}</Text>
          <RowGroup>
            {search.printers.map((printer) => (
              <ListRow
                key={printer.address}
                title={printer.name}
                subtitle={printer.address}
                leading={<IconTile name={icon} tone={tone} />}
                {...(isSaved(printer.address)
                  ? { trailing: <Badge label={t('printing.alreadyAdded')} tone="success" /> }
                  : { onPress: () => onPick(printer) })}
              />
            ))}
          </RowGroup>
        </>
      );
  }
}

export function FindPrinterSheet({
  transport,
  onClose,
  ...resultsProps
}: ResultsProps & { transport: SearchableTransport; onClose: () => void }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { search, restartSearch } = usePrinterSearch(transport);

  return (
    <Sheet title={t(`printing.${resultsProps.transportName}.title`)} onClose={onClose}>
      <SearchResults search={search} {...resultsProps} />
      {search.status === 'denied' && (
        <Button label={t('common.openSettings')} onPress={() => links.openSystemSettings()} />
      )}
      {search.status === 'complete' && transport.openPairingSettings && (
        <>
          <Text variant="label" color="textSecondary">
            {t('printing.search.pairHint')}
          </Text>
          <Button label={t('printing.search.pair')} icon="add" onPress={transport.openPairingSettings} />
        </>
      )}
      <Button
        label={t('printing.search.again')}
        icon="refresh"
        variant="secondary"
        isDisabled={search.status === 'searching'}
        onPress={restartSearch}
      />
    </Sheet>
  );
}
