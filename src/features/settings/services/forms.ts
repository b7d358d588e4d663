import { array, object, string, type InferType } from 'yup';

import { emailRule, nameRule, REQUIRED_MESSAGE, type InvitedRole } from '../../../domain';

export const INVITED_ROLES: readonly InvitedRole[] = ['staff', 'accountant'];

export const displayNameSchema = object({ displayName: nameRule.required(REQUIRED_MESSAGE) });

export const invitationSchema = displayNameSchema.shape({
  email: emailRule.required(REQUIRED_MESSAGE),
  role: string().oneOf(INVITED_ROLES).required(REQUIRED_MESSAGE),
});

export type InvitationValues = InferType<typeof invitationSchema>;

/** Ignores what a keyboard changes unasked: case, spacing, curly apostrophes and Unicode composition. */
function normalizeName(name: string): string {
  return name.normalize().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Each business that the user owns has one entry in `confirmations`. */
export const deletionSchema = object({
  confirmations: array(
    object({
      businessName: string().defined(),
      typedName: string()
        .defined()
        .test(
          'matchesName',
          'settings.errors.nameMismatch',
          (typedName, { parent }) => normalizeName(typedName) === normalizeName(parent.businessName),
        ),
    }),
  ).defined(),
});
