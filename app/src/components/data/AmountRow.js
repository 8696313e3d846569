import Row from '../ui/Row';
import Text from '../ui/Text';

/** One line of a breakdown. */
export default function AmountRow({ label, value, color = 'secondary', isTotal = false }) {
  const textProps = isTotal ? { variant: 'title' } : { color };
  return (
    <Row accessible role="group" aria-label={`${label} ${value}`}>
      <Text {...textProps} grow>
        {label}
      </Text>
      <Text {...textProps}>{value}</Text>
    </Row>
  );
}
