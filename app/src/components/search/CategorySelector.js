import { STORE_TYPE_ART } from '../../constants/art';
import CategoryTile from '../browse/CategoryTile';
import Row from '../ui/Row';

const ALL_STORES_ART = { art: 'store', tint: 'muted' };

/** A single choice among `options`, each `{ value, label }`. A value is a store type, or undefined for all. */
export default function CategorySelector({ options, value, onChange }) {
  return (
    <Row gap={null} align="flex-start" justify="space-between">
      {options.map((option) => (
        <CategoryTile
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          {...(STORE_TYPE_ART[option.value] ?? ALL_STORES_ART)}
        />
      ))}
    </Row>
  );
}
