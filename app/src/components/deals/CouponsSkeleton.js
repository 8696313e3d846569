import { MIN_TARGET_SIZE } from '../../constants/theme';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';

const CARD_COUNT = 3;

export default function CouponsSkeleton() {
  return (
    <Column gap="md">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} gap="lg">
          <Row gap="md">
            <Column gap="md" grow>
              <Skeleton width="35%" height={12} />
              <Skeleton width="55%" height={28} />
              <Skeleton width="85%" />
            </Column>
            <Skeleton width={84} height={84} shape="card" />
          </Row>
          <Skeleton height={MIN_TARGET_SIZE} shape="control" />
        </Card>
      ))}
    </Column>
  );
}
