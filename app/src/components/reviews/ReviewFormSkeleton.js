import RowSkeleton from '../states/RowSkeleton';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';

function StarFieldSkeleton() {
  return (
    <Column gap="md">
      <Skeleton width="45%" height={16} />
      <Skeleton height={44} shape="control" />
    </Column>
  );
}

export default function ReviewFormSkeleton() {
  return (
    <Column gap="md">
      <Card>
        <RowSkeleton tileSize={56} />
        <Divider />
        <StarFieldSkeleton />
        <StarFieldSkeleton />
      </Card>
      <Card>
        <RowSkeleton tileSize={48} />
        <StarFieldSkeleton />
      </Card>
    </Column>
  );
}
