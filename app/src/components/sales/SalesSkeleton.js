import RowGroupSkeleton from '../states/RowGroupSkeleton';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';

export default function SalesSkeleton() {
  return (
    <Column gap="md">
      <Card>
        <Skeleton width="50%" height={30} />
        <Skeleton width="70%" />
        <Skeleton height={150} shape="control" />
      </Card>
      <Skeleton height={100} shape="sheet" />
      <Skeleton height={96} shape="card" />
      <RowGroupSkeleton rowCount={3} />
    </Column>
  );
}
