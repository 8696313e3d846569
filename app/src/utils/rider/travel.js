const EARTH_RADIUS_KM = 6371;
const TRAVEL_SPEED_KMH = 20;

const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the straight-line distance by the equirectangular approximation, which suits points in one city. */
export function calculateDistanceKm(origin, destination) {
  const northRadians = convertToRadians(destination.lat - origin.lat);
  const eastRadians = convertToRadians(destination.lng - origin.lng) * Math.cos(convertToRadians(origin.lat));
  return EARTH_RADIUS_KM * Math.hypot(northRadians, eastRadians);
}

export function calculateTravelMinutes(distanceKm) {
  return Math.max(1, Math.round((distanceKm / TRAVEL_SPEED_KMH) * 60));
}
