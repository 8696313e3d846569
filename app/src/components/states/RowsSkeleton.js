import Card from '../ui/Card';
import Column from '../ui/Column';
import RowSkeleton from './RowSkeleton';

/** The skeleton of a list of cards that each have a tile and two lines of text. */
export default function RowsSkeleton({ rowCount = 5, tileSize = 44 }) {
  return (
    <Column gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <RowSkeleton tileSize={tileSize} />
        </Card>
      ))}
    </Column>
  );
}
