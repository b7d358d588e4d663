import { mixed, object, type InferType } from 'yup';

import { nameRule, REQUIRED_MESSAGE, type Account, type AccountGroup } from '../../../domain';
import { getAccountName } from './accountNames';
import { openingBalanceRules } from './openingBalance';

/** `otherAccounts` are the accounts whose names are taken. */
export function createAccountSchema(otherAccounts: readonly Account[]) {
  const takenNames = otherAccounts
    .flatMap((account) => [account.name, getAccountName(account)])
    .map((name) => name.toLowerCase());
  return object({
    name: nameRule
      .required(REQUIRED_MESSAGE)
      .test('unique', 'vouchers.errors.duplicateAccount', (name) => !takenNames.includes(name.toLowerCase())),
    group: mixed<AccountGroup>().defined(),
    ...openingBalanceRules,
  });
}

export type AccountFormValues = InferType<ReturnType<typeof createAccountSchema>>;
