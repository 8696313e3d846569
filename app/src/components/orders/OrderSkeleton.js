import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';

const CARD_COUNT = 2;

export default function OrderSkeleton() {
  return (
    <Column gap="md">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width="30%" height={22} />
          <Skeleton width="55%" />
          <Divider />
          <Skeleton width="70%" height={18} />
          <Skeleton width="50%" height={18} />
          <Skeleton height={52} shape="control" />
        </Card>
      ))}
    </Column>
  );
}
