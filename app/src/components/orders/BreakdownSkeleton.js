import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';
import Row from '../ui/Row';

// Subtotal, delivery fee and total.
const ROW_HEIGHTS = [14, 14, 22];

export default function BreakdownSkeleton(viewProps) {
  return (
    <Column gap="lg" {...viewProps}>
      {ROW_HEIGHTS.map((height, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="35%" height={height} />
          <Skeleton width="25%" height={height} />
        </Row>
      ))}
    </Column>
  );
}
