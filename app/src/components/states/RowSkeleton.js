import Column from '../ui/Column';
import Row from '../ui/Row';
import Skeleton from './Skeleton';

/** The skeleton of a tile beside two lines of text. */
export default function RowSkeleton({ tileSize, style }) {
  return (
    <Row gap="md" style={style}>
      <Skeleton width={tileSize} height={tileSize} shape="control" />
      <Column gap="sm" grow>
        <Skeleton width="55%" height={16} />
        <Skeleton width="85%" height={12} />
      </Column>
    </Row>
  );
}
