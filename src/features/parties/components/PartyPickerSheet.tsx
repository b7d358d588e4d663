import { useState } from 'react';

import { Avatar, Button, ChipGroup, EmptyState, ListRow, ListSheet, SearchField } from '../../../components';
import { listParties, type PartyRow } from '../../../database';
import { getPartyPermission, PARTY_TYPES, type Party, type PartyType } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { usePagedQuery, usePermission } from '../../session';
import { PartyBalance } from './PartyBalance';
import { PartyFormSheet } from './PartyFormSheet';

interface PartyPickerSheetProps {
  /** Without it, a role that sees suppliers can switch between the two types. */
  type?: PartyType;
  /** The type shown first when `type` is not given. */
  initialType?: PartyType;
  /** Adds a first row, such as "Walk-in", that picks null. */
  noneLabel?: string;
  onPick: (party: Party | null) => void;
  onClose: () => void;
}

/** Picks a party, or adds one. It calls `onClose` before `onPick`. */
export function PartyPickerSheet({
  type: fixedType,
  initialType = 'customer',
  noneLabel,
  onPick,
  onClose,
}: PartyPickerSheetProps) {
  const { t } = useTranslation();
  const canSwitchType = usePermission('viewBooks') && !fixedType;
  const [type, setType] = useState(fixedType ?? initialType);
  const canAdd = usePermission(getPartyPermission(type));
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const name = search.trim();
  const { rows, loadMore } = usePagedQuery(listParties, {
    type,
    search: name,
    sort: name ? 'name' : 'recent',
  });

  function pickParty(party: Party | null) {
    onClose();
    onPick(party);
  }

  function renderRow(row: PartyRow | null) {
    if (!row) return <ListRow title={noneLabel ?? ''} leading={<Avatar />} />;
    return (
      <ListRow
        title={row.party.name}
        subtitle={row.party.phone || row.party.gstin}
        leading={<Avatar name={row.party.name} />}
        trailing={row.balancePaise !== 0 && <PartyBalance balancePaise={row.balancePaise} />}
      />
    );
  }

  if (isAdding) {
    return (
      <PartyFormSheet type={type} initialText={name} onSaved={pickParty} onClose={() => setIsAdding(false)} />
    );
  }
  return (
    <ListSheet<PartyRow | null>
      title={t(`parties.choose.${canSwitchType ? 'any' : type}`)}
      onClose={onClose}
      header={
        <>
          {canSwitchType && (
            <ChipGroup
              options={PARTY_TYPES.map((value) => ({ value, label: t(`parties.tabs.${value}`) }))}
              value={type}
              onChange={setType}
            />
          )}
          <SearchField isMuted value={search} onChangeText={setSearch} placeholder={t('parties.search')} />
          {canAdd && (
            <Button
              isCompact
              variant="secondary"
              icon="person-add-outline"
              label={name ? t(`parties.addNamed.${type}`, { name }) : t(`parties.add.${type}`)}
              onPress={() => setIsAdding(true)}
            />
          )}
        </>
      }
      rows={noneLabel && !name ? [null, ...rows] : rows}
      getKey={(row) => row?.party.id ?? 'none'}
      renderRow={renderRow}
      onPick={(row) => pickParty(row?.party ?? null)}
      onEndReached={loadMore}
      empty={
        <EmptyState
          icon={name ? 'search' : 'people-outline'}
          message={name ? t('common.noResults', { search: name }) : t('parties.empty.readOnly')}
        />
      }
    />
  );
}
