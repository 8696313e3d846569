import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function IconLabel({ icon, label }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color="secondary" />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}
