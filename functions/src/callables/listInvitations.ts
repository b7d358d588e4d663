import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { isId } from '../../../src/domain/shape';
import { queryInvitations, type StoredInvitation } from '../members/invitations';
import { requireMember } from '../members/memberships';
import { defineCallable, parseRequest, requireUserId } from '../common/callable';

export const listInvitations = defineCallable<'listInvitations'>({}, async (request) => {
  const userId = requireUserId(request);
  const { businessId } = parseRequest(request, { businessId: isId });
  await requireMember(businessId, userId, 'manage');

  const { docs } = await queryInvitations('businessId', businessId).get();
  const invitations = docs.map((snapshot) => omit(snapshot.data() as StoredInvitation, 'businessId'));
  return { invitations: sortBy(invitations, 'invitedAt') };
});
