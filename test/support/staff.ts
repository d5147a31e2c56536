import { signIn } from './client';

/** Returns `person` with the invitation's id as `staffId`. */
export async function inviteStaff({ owner, params }, person) {
  const { id } = await owner.call('inviteStaff', { params, body: { phone: person.phone } });
  return { ...person, staffId: id };
}

export const acceptInvitation = invitee =>
  invitee.call('acceptInvitation', { params: { id: invitee.staffId } });

/** A new account on the staff of `store`, a result of `openStore`. */
export async function addStaff(server, store, person = {}) {
  const member = await inviteStaff(
    store,
    await signIn(server, { name: 'Chuy Mendoza', ...person }),
  );
  await acceptInvitation(member);
  return member;
}

export const removeStaff = ({ owner, params }, { staffId }) =>
  owner.call('removeStaff', { params: { ...params, sid: staffId } });
