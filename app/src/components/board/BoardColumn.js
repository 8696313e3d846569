import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { selectColumnOrders } from '../../utils/orders/board';
import OrderSkeleton from '../orders/OrderSkeleton';
import QueryList from '../states/QueryList';
import Text from '../ui/Text';
import BoardOrderCard from './BoardOrderCard';
import EmptyColumn from './EmptyColumn';

/** Lists the orders of `query` that belong to `columns`, each later column under its own title. */
export default function BoardColumn({ query, columns, onAdvanced, ...listProps }) {
  const { t } = useTranslation();
  const [firstColumn, ...laterColumns] = columns;
  const orders = query.data && columns.flatMap((column) => selectColumnOrders(query.data, column));

  function renderOrder({ item: order }) {
    const startedColumn = laterColumns.find((column) => selectColumnOrders(orders, column)[0] === order);
    return (
      <>
        {startedColumn && (
          <Text role="heading" variant="label" color="secondary" style={styles.title}>
            {t(`board.columns.${startedColumn}`)}
          </Text>
        )}
        <BoardOrderCard order={order} onAdvanced={onAdvanced} />
      </>
    );
  }

  return (
    <QueryList
      query={{ ...query, data: orders }}
      skeleton={<OrderSkeleton />}
      emptyState={<EmptyColumn column={firstColumn} />}
      renderItem={renderOrder}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ title: { padding: spacing.sm } });
