import { Image } from 'expo-image';

import { ART } from '../../constants/art';

/** A decorative illustration. `name` is a key of ART. */
export default function Art({ name, size = 48 }) {
  return <Image aria-hidden accessibilityLabel="" source={ART[name]} style={{ width: size, height: size }} />;
}
