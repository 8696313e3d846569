import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { countColumnOrders } from '../../utils/orders/board';
import Column from '../ui/Column';
import CountBadge from '../ui/CountBadge';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BoardColumn from './BoardColumn';

// The orders that need nothing from the store are listed under a neighboring column.
const COLUMN_GROUPS = [['new', 'scheduled'], ['preparing'], ['ready', 'onTheWay']];

export default function TabletBoard({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row grow gap="md" align="stretch" style={styles.columns}>
      {COLUMN_GROUPS.map((columns) => (
        <Column key={columns[0]} grow style={styles.column}>
          <Row style={styles.columnTitle}>
            <Text role="heading" variant="subtitle">
              {t(`board.columns.${columns[0]}`)}
            </Text>
            <CountBadge count={countColumnOrders(query.data, columns[0])} />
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

const useStyles = createStylesHook(({ colors }) => ({
  columns: { padding: spacing.lg, paddingTop: spacing.sm },
  column: { borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  columnTitle: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.muted },
  columnContent: { padding: spacing.sm },
}));
