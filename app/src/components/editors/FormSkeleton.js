import { CONTROL_HEIGHT } from '../../constants/theme';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';

const FIELD_COUNTS = [3, 2];

/** The skeleton of a form made of FormCards. */
export default function FormSkeleton() {
  return (
    <Column gap="md">
      {FIELD_COUNTS.map((fieldCount) => (
        <Card key={fieldCount}>
          <Row gap="md">
            <Skeleton width={40} height={40} shape="control" />
            <Skeleton width="50%" height={18} />
          </Row>
          {Array.from({ length: fieldCount }, (_, index) => (
            <Column key={index} gap="sm">
              <Skeleton width="35%" />
              <Skeleton height={CONTROL_HEIGHT} shape="control" />
            </Column>
          ))}
        </Card>
      ))}
    </Column>
  );
}
