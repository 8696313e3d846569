import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';

const CARD_COUNT = 4;

export default function ReviewsSkeleton() {
  return (
    <Column gap="md">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={40} height={40} shape="full" />
            <Column gap="sm" grow>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={12} />
            </Column>
            <Skeleton width={88} />
          </Row>
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </Column>
  );
}
