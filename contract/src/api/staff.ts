import { z } from 'zod';
import { id } from '../fields';
import { listOf, route, type EventTable, type RefusalTable } from './route';

const staffMember = z
  .object({
    id,
    phone: z.string(),
    hasAccepted: z.boolean(),
    /** Null until the invitation is accepted. */
    name: z.string().nullable(),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMember>;

export const staffRoutes = {
  listStaff: route({
    method: 'get',
    path: '/stores/:id/staff',
    summary: "List a store's staff and invitations",
    reply: listOf(staffMember),
  }),
  inviteStaff: route({
    method: 'post',
    path: '/stores/:id/staff',
    summary: 'Invite a phone number to the staff. It sends no SMS',
    body: z.object({ phone: z.string().max(40) }),
    reply: staffMember,
    status: 201,
  }),
  removeStaff: route({
    method: 'delete',
    path: '/stores/:id/staff/:sid',
    summary: 'Remove a member of staff, or cancel an invitation',
  }),
  acceptInvitation: route({
    method: 'post',
    path: '/me/invitations/:id/accept',
    summary: "Join a store's staff",
  }),
  declineInvitation: route({
    method: 'delete',
    path: '/me/invitations/:id',
    summary: 'Hide an invitation. The store is not told',
  }),
  leaveWorkplace: route({
    method: 'delete',
    path: '/me/workplace',
    summary: "Leave a store's staff",
  }),
};

export const staffErrors = {
  staff_needs_approval: {
    status: 409,
    es: 'Solo una tienda aprobada puede sumar personal.',
    en: 'Only an approved store can take on staff.',
  },
  too_many_staff: {
    status: 409,
    es: 'Puedes tener hasta {limit} personas, contando las invitadas. Quita a alguien primero.',
    en: 'You can have up to {limit} people, invitations included. Remove someone first.',
  },
  own_number: { status: 409, es: 'Ese es tu propio número.', en: 'That is your own number.' },
  invitation_gone: {
    status: 404,
    es: 'Esa invitación ya no está vigente. Pide otra en la tienda.',
    en: 'That invitation is no longer open. Ask the store for another.',
  },
  cannot_join_staff: {
    status: 409,
    es: 'No puedes aceptar si repartes, tienes tienda o solicitud, o ya atiendes otra tienda.',
    en: 'You cannot accept if you deliver, have a store or an application, or work at another store.',
  },
  staff_cannot_apply: {
    status: 409,
    es: 'Primero sal del personal de tu tienda, en Perfil.',
    en: "First leave your store's staff, in Profile.",
  },
} satisfies RefusalTable;

export const staffServerEvents = {
  'staff:changed': z.object({}).describe('To the owner: read the staff list again'),
} satisfies EventTable;
