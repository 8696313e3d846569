import { ART } from '../../constants/art';
import { FLAGS } from '../../constants/flags';
import Art from './Art';

/** The flag of the ISO 3166 code `country`, or a globe if the app has no image of it. */
export default function Flag({ country, size }) {
  return <Art source={FLAGS[country] ?? ART.globe} size={size} />;
}
