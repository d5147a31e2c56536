import { compareValues } from './values';

const ERASED_USER = {
  name: null,
  phone: null,
  addressCount: 0,
  orderAddressCount: 0,
  sessionCount: 0,
  gatewayCardCount: 0,
};
const UNLISTED_STORE = { approval: 'suspended', addressText: null, productCount: 0 };

async function checkUsers({ cluster, deletedUserIds, leavingOwner, leavingDriver }) {
  const users = await cluster.db.rows(
    `select id, name, phone,
       (select count(*) from addresses where user_id = u.id) as address_count,
       (select count(address_snapshot) from orders where customer_id = u.id) as order_address_count,
       (select count(*) from sign_ins where user_id = u.id) as session_count
     from users u where id = any ($1)`,
    [[...deletedUserIds, leavingOwner.user.id, leavingDriver.user.id]],
  );
  return users.flatMap(({ id, ...stored }) => {
    const gatewayCardCount = cluster.cards.cards().filter(card => card.customerId === id).length;
    return compareValues(`deleted user ${id}`, { ...stored, gatewayCardCount }, ERASED_USER);
  });
}

async function checkStore({ cluster, leavingOwner }) {
  const store = await cluster.db.one(
    `select approval, address_text,
       (select count(*) from products where store_id = s.id and not archived) as product_count
     from stores s where owner_id = $1`,
    [leavingOwner.user.id],
  );
  return compareValues('deleted store', store, UNLISTED_STORE);
}

async function checkAbandonedOrders({ cluster }) {
  // By its first ending, since booking a late delivery moves `closed_at`.
  const orders = await cluster.db.rows(
    `select code, u.id as user_id from orders o
     join stores s on s.id = o.store_id
     join users u on u.id in (o.customer_id, o.driver_id, s.owner_id)
     where u.deletion_requested_at is not null and not exists (
       select from order_history h
       where h.order_id = o.id and h.status in ('delivered', 'rejected', 'cancelled')
         and h.at <= u.deletion_requested_at)`,
  );
  return orders.map(
    ({ code, userId }) => `order ${code} was open after user ${userId} was deleted`,
  );
}

export const checkDeletions = async snapshot => [
  ...(await checkStore(snapshot)),
  ...(await checkAbandonedOrders(snapshot)),
  ...(await checkUsers(snapshot)),
];
