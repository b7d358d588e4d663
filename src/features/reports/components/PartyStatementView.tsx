import { useState } from 'react';

import { Button, EmptyState, Header, Screen } from '../../../components';
import { getParty } from '../../../database';
import { useTranslation } from '../../../i18n';
import type { DateRangeState } from '../../dateRange';
import { PartyPickerSheet } from '../../parties/components/PartyPickerSheet';
import { useQuery } from '../../session';
import { ReportView } from './ReportView';

/** Asks for the party first, unless `initialPartyId` names one. */
export function PartyStatementView({
  dateRange,
  initialPartyId = '',
}: {
  dateRange: DateRangeState;
  initialPartyId?: string;
}) {
  const { t } = useTranslation();
  const [partyId, setPartyId] = useState(initialPartyId);
  const party = useQuery(getParty, partyId)?.party;
  const [isPicking, setIsPicking] = useState(!party);
  const openPicker = () => setIsPicking(true);

  return (
    <>
      {party ? (
        <ReportView
          name="party-statement"
          dateRange={dateRange}
          partyId={party.id}
          subjectControl={
            <Button
              isCompact
              variant="header"
              icon="swap-horizontal"
              label={party.name}
              onPress={openPicker}
            />
          }
        />
      ) : (
        <Screen header={<Header title={t('reports.names.party-statement')} />}>
          <EmptyState
            icon="people-outline"
            message={t('reports.empty.party')}
            action={{ label: t('reports.statement.chooseParty'), onPress: openPicker }}
          />
        </Screen>
      )}
      {isPicking && (
        <PartyPickerSheet
          initialType={party?.type}
          onPick={(pickedParty) => setPartyId(pickedParty?.id ?? '')}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
