import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" gap="xs">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" color="error" grow>
        {message}
      </Text>
    </Row>
  );
}
