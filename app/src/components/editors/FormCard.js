import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A titled group of fields. */
export default function FormCard({ icon, tone, title, hint, children }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column grow>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {Boolean(hint) && (
            <Text variant="caption" color="hint">
              {hint}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
