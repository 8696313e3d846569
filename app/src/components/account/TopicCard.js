import FormCard from '../editors/FormCard';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A titled card with one bullet for each of `statements`. */
export default function TopicCard({ icon, tone, title, statements }) {
  return (
    <FormCard icon={icon} tone={tone} title={title}>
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
    </FormCard>
  );
}
