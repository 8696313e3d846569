import { isZeroAmount } from '../money';

const PARTIES = { goods: ['store', 'customer'], parcel: ['sender', 'recipient'] };

/** Returns the pickup or drop-off of `job` with its `party`: store, customer, sender or recipient. */
export function getNextStop(job) {
  const [pickupParty, dropoffParty] = PARTIES[job.kind];
  return job.status === 'picked_up'
    ? { ...job.dropoff, party: dropoffParty }
    : { ...job.pickup, party: pickupParty };
}

export function hasCashToCollect(job) {
  return job.paymentStatus === 'cash_due' && !isZeroAmount(job.total);
}
