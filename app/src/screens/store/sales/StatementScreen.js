import { useTranslation } from 'react-i18next';

import Button from '../../../components/controls/Button';
import Screen from '../../../components/layout/Screen';
import PeriodSelector from '../../../components/sales/PeriodSelector';
import SalesSkeleton from '../../../components/sales/SalesSkeleton';
import StatementCard from '../../../components/sales/StatementCard';
import SettlementEntryRow from '../../../components/settlement/SettlementEntryRow';
import EmptyState from '../../../components/states/EmptyState';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import Row from '../../../components/ui/Row';
import { useFormat } from '../../../hooks/core/useFormat';
import {
  useSalesPeriod,
  useStatement,
  useStatementEntries,
  useStatementExport,
} from '../../../hooks/settlement/useSales';
import { combineListQuery } from '../../../utils/queries';

const EXPORT_VARIANTS = { csv: 'secondary', xlsx: 'primary' };

export default function StatementScreen({ route }) {
  const { timeZone, periodKey } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const periodSelection = useSalesPeriod(timeZone, periodKey);
  const { period } = periodSelection;
  const statementQuery = useStatement(period);
  const entriesQuery = useStatementEntries(period);
  const { exportStatement, pendingFormat } = useStatementExport(period);
  const statement = statementQuery.data;

  const exportButtons = Object.entries(EXPORT_VARIANTS).map(([format, variant]) => (
    <Button
      key={format}
      grow
      variant={variant}
      label={t(`sales.statement.export.${format}`)}
      loading={pendingFormat === format}
      onPress={() => exportStatement(format)}
    />
  ));

  return (
    <Screen
      title={t('sales.statement.title')}
      footer={statement && <Row align="stretch">{exportButtons}</Row>}
    >
      <PeriodSelector {...periodSelection} />
      <GroupedQueryList
        query={combineListQuery(entriesQuery, statementQuery)}
        header={statement && <StatementCard statement={statement} period={period} />}
        skeleton={statement ? undefined : <SalesSkeleton />}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t('sales.statement.empty.title')}
            message={t('sales.statement.empty.message')}
          />
        }
        getGroupTitle={(entry) => formatDay(entry.at, timeZone)}
        renderRow={(entry) => <SettlementEntryRow entry={entry} timeZone={timeZone} />}
      />
    </Screen>
  );
}
