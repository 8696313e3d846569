const STATUS_SEQUENCES = {
  goods: ['placed', 'accepted', 'preparing', 'ready', 'picked_up', 'delivered'],
  parcel: ['placed', 'accepted', 'picked_up', 'delivered'],
};

const STAGE_ART = {
  scheduled: 'calendar',
  placed: 'hourglass',
  accepted: 'clipboard',
  preparing: 'cart',
  ready: 'shoppingBags',
  awaitingPickup: 'shoppingBags',
  picked_up: 'scooter',
  delivered: 'party',
  rejected: 'crossMark',
  cancelled: 'crossMark',
  parcelPlaced: 'magnifier',
  parcelAccepted: 'parcel',
  parcelPickedUp: 'scooter',
};

const PARCEL_STAGES = { placed: 'parcelPlaced', accepted: 'parcelAccepted', picked_up: 'parcelPickedUp' };

export const isAborted = (order) => order.status === 'rejected' || order.status === 'cancelled';

function getStageName({ kind, status, rider }) {
  if (kind === 'parcel') return PARCEL_STAGES[status] ?? status;
  return status === 'ready' && rider ? 'awaitingPickup' : status;
}

/** A stage refines the status by the order's kind and by whether it has a rider. */
export function getStage(order) {
  const name = getStageName(order);
  const isCooking = name === 'preparing' && order.store.type === 'restaurant';
  return { name, art: isCooking ? 'cooking' : STAGE_ART[name] };
}

/** Returns `{ status, state, event }` per step, where `state` is 'done', 'current', 'upcoming' or 'aborted'. */
export function buildTimeline(order) {
  const statuses = [...(order.scheduledFor ? ['scheduled'] : []), ...STATUS_SEQUENCES[order.kind]];
  const buildStep = (status, state) => ({
    status,
    state,
    event: state === 'upcoming' ? undefined : order.events.findLast((event) => event.status === status),
  });

  if (isAborted(order)) {
    const reachedStatuses = statuses.slice(0, statuses.indexOf(order.events.at(-2)?.status) + 1);
    return [
      ...reachedStatuses.map((status) => buildStep(status, 'done')),
      buildStep(order.status, 'aborted'),
    ];
  }
  const currentIndex = order.status === 'delivered' ? statuses.length : statuses.indexOf(order.status);
  return statuses.map((status, index) => {
    if (index === currentIndex) return buildStep(status, 'current');
    return buildStep(status, index < currentIndex ? 'done' : 'upcoming');
  });
}
