const KM_PER_DEGREE = 111.2;
const MIN_SPAN_DEGREES = 0.008;
const MARGIN_FACTOR = 1.5;

/** Returns the center and the spans, in degrees, of a map region that shows `points` and `radiusKm` around them. */
export function calculateRegion(points, radiusKm = 0) {
  const measureAxis = (values) => {
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    const span = (maximum - minimum + (2 * radiusKm) / KM_PER_DEGREE) * MARGIN_FACTOR;
    return [(minimum + maximum) / 2, Math.max(span, MIN_SPAN_DEGREES)];
  };
  const [latitude, latitudeDelta] = measureAxis(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = measureAxis(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
