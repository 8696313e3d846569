import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Skeleton from './Skeleton';

/** The skeleton of a list of cards that each have a tile and two lines of text. */
export default function RowsSkeleton({ rowCount = 5, tileSize = 44 }) {
  return (
    <Column gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={tileSize} height={tileSize} shape="control" />
            <Column gap="sm" grow>
              <Skeleton width="55%" height={16} />
              <Skeleton width="85%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
