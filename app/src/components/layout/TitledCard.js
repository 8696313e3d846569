import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A card under a heading. `accessory` goes at the heading's end. */
export default function TitledCard({ title, accessory, children }) {
  return (
    <Card>
      <Row>
        <Text role="heading" variant="subtitle" grow>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}
