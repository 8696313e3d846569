import { Image } from 'expo-image';

import { ART } from '../../constants/art';

/** A decorative illustration. `name` is a key of ART; `source` is any other image. */
export default function Art({ name, source = ART[name], size = 48 }) {
  return <Image aria-hidden accessibilityLabel="" source={source} style={{ width: size, height: size }} />;
}
