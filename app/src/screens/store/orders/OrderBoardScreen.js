import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import BoardColumn from '../../../components/board/BoardColumn';
import ChipSelector from '../../../components/controls/ChipSelector';
import Screen from '../../../components/layout/Screen';
import StoreOpenToggle from '../../../components/storeProfile/StoreOpenToggle';
import Column from '../../../components/ui/Column';
import CountBadge from '../../../components/ui/CountBadge';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/core/useFormat';
import { useDailyOrderSummary, useOrders } from '../../../hooks/orders/useOrders';
import { BOARD_COLUMNS, selectColumnOrders } from '../../../utils/orders/board';

const TABLET_MIN_WIDTH = 720;
// On a tablet, the orders that need nothing from the store are listed under a neighboring column.
const TABLET_COLUMN_GROUPS = [['new', 'scheduled'], ['preparing'], ['ready', 'onTheWay']];

const countOrders = (query, column) => selectColumnOrders(query.data ?? [], column).length;

function TabletBoard({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row grow gap="md" align="stretch" style={styles.columns}>
      {TABLET_COLUMN_GROUPS.map((columns) => (
        <Column key={columns[0]} grow style={styles.column}>
          <Row style={styles.columnTitle}>
            <Text role="heading" variant="subtitle">
              {t(`board.columns.${columns[0]}`)}
            </Text>
            <CountBadge count={countOrders(query, columns[0])} />
          </Row>
          <BoardColumn
            query={query}
            columns={columns}
            gap="sm"
            contentContainerStyle={styles.columnContent}
          />
        </Column>
      ))}
    </Row>
  );
}

function PhoneBoard({ query, column, onColumnChange }) {
  const { t } = useTranslation();
  const options = BOARD_COLUMNS.map((value) => {
    const [title, orderCount] = [t(`board.columns.${value}`), countOrders(query, value)];
    return { value, label: orderCount > 0 ? `${title} ${orderCount}` : title };
  });
  return (
    <>
      <ChipSelector options={options} value={column} onChange={onColumnChange} />
      <BoardColumn key={column} query={query} columns={[column]} />
    </>
  );
}

export default function OrderBoardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { width } = useWindowDimensions();
  const ordersQuery = useOrders({ scope: 'active' });
  const { data: summary } = useDailyOrderSummary();

  return (
    <Screen
      title={t('board.title')}
      subtitle={
        summary &&
        t('board.today', {
          count: summary.orderCount,
          amount: formatPrice(summary.itemsAmount, summary.currency),
        })
      }
      actions={<StoreOpenToggle />}
    >
      {width >= TABLET_MIN_WIDTH ? (
        <TabletBoard query={ordersQuery} />
      ) : (
        <PhoneBoard
          query={ordersQuery}
          column={route.params?.column ?? 'new'}
          onColumnChange={(column) => navigation.setParams({ column })}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { padding: spacing.lg, paddingTop: spacing.sm },
  column: { borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  columnTitle: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.muted },
  columnContent: { padding: spacing.sm },
}));
