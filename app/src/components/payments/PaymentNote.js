import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function PaymentNote({ icon, message }) {
  return (
    <Row>
      <Icon name={icon} size={14} color="hint" />
      <Text variant="caption" color="hint" grow>
        {message}
      </Text>
    </Row>
  );
}
