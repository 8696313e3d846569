import HorizontalScroll from '../layout/HorizontalScroll';
import Row from '../ui/Row';
import Chip from './Chip';

/** A single choice among `options`, each `{ value, label, icon, art }`. It scrolls across the page unless `wrap`. */
export default function ChipSelector({ options, value, onChange, wrap = false }) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      art={option.art}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return wrap ? <Row wrap>{chips}</Row> : <HorizontalScroll>{chips}</HorizontalScroll>;
}
