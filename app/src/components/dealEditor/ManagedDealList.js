import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useManagedDeals } from '../../hooks/deals/useManagedDeals';
import Button from '../controls/Button';
import SegmentedControl from '../controls/SegmentedControl';
import Footer from '../layout/Footer';
import EmptyState from '../states/EmptyState';
import QueryList from '../states/QueryList';
import RowsSkeleton from '../states/RowsSkeleton';

const SCOPES = ['current', 'ended'];
const ILLUSTRATIONS = { coupons: 'ticket', storeCoupons: 'store', flashSales: 'lightning' };

/** The body of a tab: the current or ended deals at `path`. `dealType` is a key of ILLUSTRATIONS. */
export default function ManagedDealList({ dealType, path, renderDeal, onCreate }) {
  const { t } = useTranslation();
  const [scope, setScope] = useState('current');
  const dealsQuery = useManagedDeals(path, scope);
  const emptyKey = scope === 'current' ? `dealEditor.${dealType}.empty` : 'dealEditor.noneEnded';

  function createDeal() {
    setScope('current');
    onCreate();
  }

  return (
    <>
      <QueryList
        query={dealsQuery}
        header={
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`dealEditor.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        }
        skeleton={<RowsSkeleton rowCount={4} tileSize={60} />}
        emptyState={
          <EmptyState
            illustration={ILLUSTRATIONS[dealType]}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
        renderItem={({ item }) => renderDeal(item)}
      />
      {onCreate && (
        <Footer bottomInset={0}>
          <Button icon="add" label={t(`dealEditor.${dealType}.create`)} onPress={createDeal} />
        </Footer>
      )}
    </>
  );
}
