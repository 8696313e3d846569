const PERMISSION_STATES = { granted: 'granted', prompt: 'undetermined', denied: 'denied' };

const getPosition = () =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject));

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATES[state];
}

let trackingTimer;

export const location = {
  getPermission,

  async startTracking({ intervalMs, onReport }) {
    const reportPosition = ({ coords }) =>
      onReport({ lat: coords.latitude, lng: coords.longitude, heading: coords.heading });
    clearInterval(trackingTimer);
    trackingTimer = setInterval(() => navigator.geolocation.getCurrentPosition(reportPosition), intervalMs);
    reportPosition(await getPosition());
  },

  stopTracking: async () => clearInterval(trackingTimer),

  async requestPermission() {
    // Asking for a position is the only way to show the browser's prompt.
    await getPosition().catch(() => {});
    return getPermission();
  },

  openSettings: async () => window.alert('Allow location for this site in the browser’s settings.'),

  async getCurrentPoint() {
    const { coords } = await getPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
