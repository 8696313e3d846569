import { useTranslation } from 'react-i18next';

import { selectColumnOrders } from '../../utils/orders/board';
import OrderSkeleton from '../orders/OrderSkeleton';
import EmptyState from '../states/EmptyState';
import QueryList from '../states/QueryList';
import BoardOrderCard from './BoardOrderCard';

const EMPTY_STATE_ART = {
  new: 'bell',
  preparing: 'clipboard',
  ready: 'shoppingBags',
  onTheWay: 'scooter',
  scheduled: 'calendar',
};

/** Lists the orders of `query` that belong to `columns`, one column after the other. */
export default function BoardColumn({ query, columns, ...listProps }) {
  const { t } = useTranslation();
  const [firstColumn] = columns;
  const orders = query.data && columns.flatMap((column) => selectColumnOrders(query.data, column));

  return (
    <QueryList
      query={{ ...query, data: orders }}
      skeleton={<OrderSkeleton />}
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
