/** Returns why the store does or does not take orders: `{ state, tone, isSwitchedOn, changesAt }`. */
export function getAvailability(store) {
  if (!store.isAcceptingOrders) return { state: 'off', tone: 'error', isSwitchedOn: false, changesAt: null };
  if (store.pausedUntil) {
    return { state: 'paused', tone: 'warning', isSwitchedOn: false, changesAt: store.pausedUntil };
  }
  const changesAt = store.openChangesAt;
  return store.open
    ? { state: 'open', tone: 'success', isSwitchedOn: true, changesAt }
    : { state: 'closed', tone: 'secondary', isSwitchedOn: true, changesAt };
}
