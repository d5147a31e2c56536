import { compareValues } from './values';

const ERASED = { name: null, phone: null, addressCount: 0, sessionCount: 0, gatewayCardCount: 0 };

export async function checkDeletions({ cluster, deletedUserIds }) {
  const users = await cluster.db.rows(
    `select id, name, phone,
       (select count(*) from addresses where user_id = u.id) as address_count,
       (select count(*) from sign_ins where user_id = u.id) as session_count
     from users u where id = any ($1)`,
    [deletedUserIds],
  );
  return users.flatMap(({ id, ...stored }) => {
    const gatewayCardCount = cluster.cards.cards().filter(card => card.customerId === id).length;
    return compareValues(`deleted user ${id}`, { ...stored, gatewayCardCount }, ERASED);
  });
}
