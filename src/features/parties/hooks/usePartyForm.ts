import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { confirmAction } from '../../../components';
import { findPartyBy } from '../../../database';
import { getOpeningBalance } from '../../../database/queries/openingBalances';
import type { Database } from '../../../database/types';
import { getChangedFields, normalizeMobileNumber, type Party, type PartyType } from '../../../domain';
import { i18n } from '../../../i18n';
import {
  createOpeningVouchers,
  openingBalanceRules,
  toOpeningBalanceValues,
  type OpeningBalanceValues,
} from '../../accounts/services/openingBalance';
import { useSaveRecords } from '../../accounts/hooks/useSaveRecords';
import { useBooks, usePermission, useQuery, useStableId } from '../../session';
import { partySchema, toParty, toPartyValues, type PartyValues } from '../services/partySchema';

export type PartyFormValues = PartyValues & OpeningBalanceValues;
export type PartyForm = UseFormReturn<PartyFormValues>;

const partyFormSchema = partySchema.shape(openingBalanceRules);

/** Two parties may share a name or a phone, so a duplicate is a question and not an error. */
async function confirmDuplicate(database: Database, party: Party, previous?: Party): Promise<boolean> {
  for (const field of ['gstin', 'phone', 'name'] as const) {
    if (party[field] === '' || party[field] === previous?.[field]) continue;
    const duplicate = findPartyBy(database, party.type, field, party[field], party.id);
    if (!duplicate) continue;
    return confirmAction({
      title: i18n.t('parties.form.duplicateTitle', { name: duplicate.party.name }),
      message: i18n.t(`parties.form.duplicate.${field}`),
      confirmLabel: i18n.t('parties.form.saveAnyway'),
    });
  }
  return true;
}

interface PartyFormOptions {
  type: PartyType;
  /** The party to edit. */
  party?: Party;
  /** Search text that starts a new party: a mobile number, or else a name. */
  initialText?: string;
  onSaved: (party: Party) => void;
}

export function usePartyForm({ type, party, initialText = '', onSaved }: PartyFormOptions) {
  const books = useBooks();
  const canSetOpeningBalance = usePermission('manage');
  const newPartyId = useStableId();
  const voucherId = useStableId();
  const existing = useQuery(getOpeningBalance, party?.id ?? newPartyId);
  const { saveRecords, errorMessage } = useSaveRecords();

  const phone = normalizeMobileNumber(initialText);
  const [defaultValues] = useState<PartyFormValues>(() => ({
    ...toPartyValues(party ?? (phone ? { phone } : { name: initialText })),
    ...toOpeningBalanceValues(existing, type === 'customer' ? 'debit' : 'credit', books.getToday()),
  }));
  const form: PartyForm = useForm<PartyFormValues>({ resolver: yupResolver(partyFormSchema), defaultValues });

  async function saveParty(values: PartyFormValues) {
    const record = party
      ? toParty({ ...toPartyValues(party), ...getChangedFields(defaultValues, values) }, party)
      : toParty(values, { ...books.createRecordMetadata(newPartyId), type });
    if (!(await confirmDuplicate(books.database, record, party))) return;
    const change = { voucherId, target: { party: record }, existing, defaultValues, values };
    const openingVouchers = canSetOpeningBalance ? createOpeningVouchers(books, change) : [];
    if (await saveRecords([{ collection: 'parties', record }], openingVouchers)) onSaved(record);
  }

  return { form, submitForm: form.handleSubmit(saveParty), errorMessage };
}
