import RowGroupSkeleton from '../states/RowGroupSkeleton';
import RowSkeleton from '../states/RowSkeleton';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import BreakdownSkeleton from './BreakdownSkeleton';

/** The skeleton of an order's heading, receipt and address. */
export default function OrderDetailsSkeleton() {
  return (
    <Column gap="md">
      <Card>
        <RowSkeleton tileSize={56} />
      </Card>
      <Card gap="lg">
        <RowSkeleton tileSize={28} />
        <RowSkeleton tileSize={28} />
        <Divider />
        <BreakdownSkeleton />
        <Skeleton height={40} shape="control" />
      </Card>
      <RowGroupSkeleton rowCount={1} />
    </Column>
  );
}
