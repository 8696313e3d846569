import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import ChoiceTile from '../../../components/controls/ChoiceTile';
import Screen from '../../../components/layout/Screen';
import PeriodSelector from '../../../components/sales/PeriodSelector';
import SalesChartCard from '../../../components/sales/SalesChartCard';
import SalesSkeleton from '../../../components/sales/SalesSkeleton';
import TopItems from '../../../components/sales/TopItems';
import PayableCard from '../../../components/settlement/PayableCard';
import EmptyState from '../../../components/states/EmptyState';
import OwnStoreView from '../../../components/states/OwnStoreView';
import QueryView from '../../../components/states/QueryView';
import Row from '../../../components/ui/Row';
import { spacing } from '../../../constants/theme';
import { usePullToRefresh } from '../../../hooks/core/usePullToRefresh';
import { useSalesPeriod, useSalesSummary } from '../../../hooks/settlement/useSales';

function SalesContent({ store, navigation }) {
  const { t } = useTranslation();
  const { timeZone } = store.city;
  const periodSelection = useSalesPeriod(timeZone);
  const summaryQuery = useSalesSummary(periodSelection.period);
  const refreshProps = usePullToRefresh(summaryQuery.refetch);

  const renderLink = (key, art, routeName, params) => (
    <ChoiceTile
      role="button"
      art={art}
      label={t(`sales.${key}.title`)}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );

  return (
    <>
      <PeriodSelector {...periodSelection} />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <QueryView query={summaryQuery} skeleton={<SalesSkeleton />}>
          {(summary) => (
            <>
              {summary.orderCount > 0 ? (
                <SalesChartCard summary={summary} />
              ) : (
                <EmptyState
                  illustration="chart"
                  title={t('sales.empty.title')}
                  message={t('sales.empty.message')}
                />
              )}
              <PayableCard
                label={t('sales.payable')}
                payable={summary.payable}
                currency={summary.currency}
                art="moneyBag"
              />
              <Row align="stretch">
                {renderLink('statement', 'banknote', 'Statement', {
                  timeZone,
                  periodKey: periodSelection.period.key,
                })}
                {renderLink('history', 'receipt', 'OrderHistory')}
                {renderLink('reviews', 'star', 'StoreReviews', { storeId: store.id })}
              </Row>
              <TopItems items={summary.topItems} currency={summary.currency} storeType={store.type} />
            </>
          )}
        </QueryView>
      </ScrollView>
    </>
  );
}

export default function SalesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('sales.title')}>
      <OwnStoreView skeleton={<SalesSkeleton />}>
        {(store) => <SalesContent store={store} navigation={navigation} />}
      </OwnStoreView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
