import Row from '../ui/Row';
import ArtTile from './ArtTile';

/** A single choice among illustrated `options`, each `{ value, label, art }`. */
export default function ArtSelector({ options, value, onChange }) {
  return (
    <Row align="stretch">
      {options.map((option) => (
        <ArtTile
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          art={option.art}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
