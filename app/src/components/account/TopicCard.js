import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A titled card with one bullet for each of `statements`. */
export default function TopicCard({ icon, tone, title, statements }) {
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Text role="heading" variant="subtitle" grow>
          {title}
        </Text>
      </Row>
      {statements.map((statement) => (
        <Row key={statement} align="flex-start">
          <Text aria-hidden weight="bold" color={tone}>
            •
          </Text>
          <Text color="secondary" grow>
            {statement}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
