import RowGroupSkeleton from '../states/RowGroupSkeleton';
import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';

/** The skeleton of a balance card above a list of entries. */
export default function BalanceSkeleton() {
  return (
    <Column gap="md">
      <Skeleton height={156} shape="sheet" />
      <Skeleton width="30%" height={22} />
      <RowGroupSkeleton rowCount={4} />
    </Column>
  );
}
