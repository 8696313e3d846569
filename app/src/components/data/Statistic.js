import Column from '../ui/Column';
import Text from '../ui/Text';

/** A centered figure above its label. */
export default function Statistic({ label, value, ...columnProps }) {
  return (
    <Column accessible align="center" {...columnProps}>
      <Text variant="subtitle" align="center">
        {value}
      </Text>
      <Text variant="caption" color="hint" align="center">
        {label}
      </Text>
    </Column>
  );
}
