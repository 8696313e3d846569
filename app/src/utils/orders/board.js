const STATUSES_BY_COLUMN = {
  new: ['placed'],
  preparing: ['accepted', 'preparing'],
  ready: ['ready'],
  scheduled: ['scheduled'],
  onTheWay: ['picked_up'],
};

export const BOARD_COLUMNS = Object.keys(STATUSES_BY_COLUMN);

export function selectColumnOrders(orders, column) {
  return orders.filter((order) => STATUSES_BY_COLUMN[column].includes(order.status));
}

/** `orders` is undefined while they load. */
export function countColumnOrders(orders, column) {
  return selectColumnOrders(orders ?? [], column).length;
}

export function isInPreparation(order) {
  return STATUSES_BY_COLUMN.preparing.includes(order.status);
}

/** Returns the allowed transition that moves `order` toward delivery, if there is one. */
export function findNextStatus(order) {
  return order.allowedTransitions.find((status) => status !== 'rejected' && status !== 'cancelled');
}
