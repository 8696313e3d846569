import Row from '../ui/Row';
import ChoiceTile from './ChoiceTile';

/**
 * A single choice among illustrated `options`, each `{ value, label, description, art }`, in rows of three or two.
 * If it `isOptional`, pressing the selected option passes null to `onChange`.
 */
export default function ArtSelector({ label, options, value, isOptional = false, onChange }) {
  const flexBasis = options.length % 3 === 0 ? '30%' : '45%';

  return (
    <Row role={isOptional ? 'group' : 'radiogroup'} aria-label={label} align="stretch" wrap>
      {options.map(({ value: optionValue, ...tileProps }) => (
        <ChoiceTile
          key={optionValue}
          role={isOptional ? 'checkbox' : 'radio'}
          selected={optionValue === value}
          style={{ flexBasis }}
          onPress={() => onChange(isOptional && optionValue === value ? null : optionValue)}
          {...tileProps}
        />
      ))}
    </Row>
  );
}
