let offsetMs = 0;

export function synchronizeClock(serverTime) {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** Returns the server's time in epoch milliseconds. Countdowns use it because device clocks drift. */
export function getServerTime() {
  return Date.now() + offsetMs;
}
