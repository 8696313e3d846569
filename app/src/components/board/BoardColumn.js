import { useTranslation } from 'react-i18next';

import { selectColumnOrders } from '../../utils/orders/board';
import EmptyState from '../states/EmptyState';
import QueryList from '../states/QueryList';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import BoardOrderCard from './BoardOrderCard';

const EMPTY_STATE_ART = {
  new: 'bell',
  preparing: 'clipboard',
  ready: 'shoppingBags',
  onTheWay: 'scooter',
  scheduled: 'calendar',
};

function CardSkeleton() {
  return (
    <Card>
      <Skeleton width="30%" height={22} />
      <Skeleton width="55%" />
      <Divider />
      <Skeleton width="70%" height={18} />
      <Skeleton width="50%" height={18} />
      <Skeleton height={52} shape="control" />
    </Card>
  );
}

/** Lists the orders of `query` that belong to `columns`, one column after the other. */
export default function BoardColumn({ query, columns, ...listProps }) {
  const { t } = useTranslation();
  const [firstColumn] = columns;
  const orders = query.data && columns.flatMap((column) => selectColumnOrders(query.data, column));

  return (
    <QueryList
      query={{ ...query, data: orders }}
      skeleton={
        <Column gap="md">
          <CardSkeleton />
          <CardSkeleton />
        </Column>
      }
      emptyState={
        <EmptyState
          illustration={EMPTY_STATE_ART[firstColumn]}
          title={t(`board.empty.${firstColumn}.title`)}
          message={t(`board.empty.${firstColumn}.message`)}
        />
      }
      renderItem={({ item }) => <BoardOrderCard order={item} />}
      {...listProps}
    />
  );
}
