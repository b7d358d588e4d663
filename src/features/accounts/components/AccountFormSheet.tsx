import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ChipGroup, FieldFrame, FormFooter, FormSheet, TextField } from '../../../components';
import { listAccounts } from '../../../database';
import { getOpeningBalance } from '../../../database/queries/openingBalances';
import { ACCOUNT_GROUPS, getChangedFields, type Account, type AccountGroup } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBooks, useQuery, useStableId } from '../../session';
import { createAccountSchema, type AccountFormValues } from '../services/accountForm';
import { canHaveOpeningBalance } from '../services/accountKinds';
import { getAccountName } from '../services/accountNames';
import { getNormalSide } from '../services/balances';
import { createOpeningVouchers, toOpeningBalanceValues } from '../services/openingBalance';
import { useSaveRecords } from '../hooks/useSaveRecords';
import { OpeningBalanceFields } from './OpeningBalanceFields';

interface AccountFormSheetProps {
  /** The account to edit. Its group is fixed, and so is a system account's name. */
  account?: Account;
  initialName?: string;
  /** The groups that a new account may have. */
  groups?: readonly AccountGroup[];
  initialGroup?: AccountGroup;
  onSaved: (account: Account) => void;
  onClose: () => void;
}

export function AccountFormSheet({
  account,
  initialName = '',
  groups = ACCOUNT_GROUPS,
  initialGroup = account?.group ?? groups[0] ?? 'expense',
  onSaved,
  onClose,
}: AccountFormSheetProps) {
  const { t } = useTranslation();
  const books = useBooks();
  const newAccountId = useStableId();
  const voucherId = useStableId();
  const id = account?.id ?? newAccountId;
  const existing = useQuery(getOpeningBalance, id);
  const otherAccounts = useQuery(listAccounts)
    .map((row) => row.account)
    .filter((other) => other.id !== id);
  const { saveRecords, errorMessage } = useSaveRecords();

  const [defaultValues] = useState<AccountFormValues>(() => ({
    name: account?.name ?? initialName,
    group: initialGroup,
    ...toOpeningBalanceValues(existing, getNormalSide(initialGroup), books.getToday()),
  }));
  const { control, handleSubmit, setValue, formState } = useForm<AccountFormValues>({
    resolver: yupResolver(createAccountSchema(otherAccounts)),
    defaultValues,
  });
  const group = useWatch({ control, name: 'group' });
  const hasOpeningBalance = canHaveOpeningBalance({ id, group });

  function selectGroup(nextGroup: AccountGroup) {
    setValue('group', nextGroup);
    setValue('openingSide', getNormalSide(nextGroup));
    if (!canHaveOpeningBalance({ id, group: nextGroup })) setValue('openingAmount', '');
  }

  async function saveAccount(values: AccountFormValues) {
    const record: Account = account
      ? { ...account, name: getChangedFields(defaultValues, values).name ?? account.name }
      : { ...books.createRecordMetadata(id), isSystem: false, name: values.name, group: values.group };
    const change = { voucherId, target: { accountId: id }, existing, defaultValues, values };
    const openingVouchers = hasOpeningBalance ? createOpeningVouchers(books, change) : [];
    // The server alone writes system accounts.
    const records = record.isSystem ? [] : [{ collection: 'accounts' as const, record }];
    if (await saveRecords(records, openingVouchers)) onSaved(record);
  }

  return (
    <FormSheet
      title={account ? getAccountName(account) : t('vouchers.accounts.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <FormFooter
          errorMessage={errorMessage}
          label={t('common.save')}
          onPress={handleSubmit(saveAccount)}
        />
      }
    >
      {!account?.isSystem && (
        <TextField control={control} name="name" kind="name" label={t('vouchers.accounts.name')} />
      )}
      {!account && (
        <FieldFrame label={t('vouchers.accounts.group')} hint={t(`vouchers.accounts.groupHints.${group}`)}>
          <ChipGroup
            options={groups.map((value) => ({ value, label: t(`vouchers.accounts.groups.${value}`) }))}
            value={group}
            onChange={selectGroup}
          />
        </FieldFrame>
      )}
      {hasOpeningBalance && (
        <OpeningBalanceFields
          control={control}
          texts={{
            hint: t('vouchers.accounts.openingHint'),
            side: t('vouchers.accounts.openingSide'),
            debit: t('vouchers.accounts.openingDebit'),
            credit: t('vouchers.accounts.openingCredit'),
          }}
        />
      )}
    </FormSheet>
  );
}
