import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrderSearch } from '../../../hooks/admin/useAdminOrders';
import { useSearchText } from '../../../hooks/forms/useSearchText';
import EmptyState from '../../states/EmptyState';
import QueryList from '../../states/QueryList';
import RowsSkeleton from '../../states/RowsSkeleton';
import ListToolbar from '../ListToolbar';
import OrderSummaryCard from './OrderSummaryCard';

/** The orders of `city`, or those that match a typed number or phone. */
export default function OrderSearch({ city }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, setText, q } = useSearchText();
  const [onlyActive, setOnlyActive] = useState(false);
  const ordersQuery = useOrderSearch({ cityId: city.id, q, onlyActive });
  const emptyKey = q ? 'admin.search.noMatches' : 'admin.search.empty';
  const scopeOptions = [
    { value: false, label: t('common.all') },
    { value: true, label: t('admin.search.inProgress') },
  ];

  return (
    <>
      <ListToolbar
        search={{
          placeholder: t('admin.search.placeholder'),
          inputMode: 'tel',
          value: text,
          onChangeText: setText,
        }}
        filter={{ options: scopeOptions, value: onlyActive, onChange: setOnlyActive }}
      />
      <QueryList
        query={ordersQuery}
        keyboardDismissMode="on-drag"
        skeleton={<RowsSkeleton tileSize={56} />}
        emptyState={
          <EmptyState
            illustration={q ? 'magnifier' : 'receipt'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
        renderItem={({ item: order }) => (
          <OrderSummaryCard
            order={order}
            onPress={() => navigation.navigate('AdminOrder', { orderId: order.id })}
          />
        )}
      />
    </>
  );
}
