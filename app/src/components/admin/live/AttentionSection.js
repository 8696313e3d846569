import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../controls/Button';
import Art from '../../ui/Art';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import CountBadge from '../../ui/CountBadge';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import AssignRiderSheet from '../orders/AssignRiderSheet';
import FlaggedOrderCard from './FlaggedOrderCard';

const COLLAPSED_CARD_COUNT = 5;

export default function AttentionSection({ board, timeZone }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [orderToAssign, setOrderToAssign] = useState(null);
  const { flaggedOrders } = board;
  const shownOrders = isExpanded ? flaggedOrders : flaggedOrders.slice(0, COLLAPSED_CARD_COUNT);

  return (
    <>
      <Row>
        <Text role="heading" variant="title">
          {t('admin.live.attention')}
        </Text>
        <CountBadge count={board.flaggedOrderCount} />
      </Row>
      {flaggedOrders.length === 0 && (
        <Card>
          <Row gap="md">
            <Art name="checkMark" size={40} />
            <Column grow>
              <Text variant="subtitle">{t('admin.live.allClear.title')}</Text>
              <Text color="hint">{t('admin.live.allClear.message')}</Text>
            </Column>
          </Row>
        </Card>
      )}
      {shownOrders.map((order) => (
        <FlaggedOrderCard
          key={order.id}
          order={order}
          timeZone={timeZone}
          onAssign={() => setOrderToAssign(order)}
        />
      ))}
      {shownOrders.length < flaggedOrders.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('admin.live.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {orderToAssign && <AssignRiderSheet order={orderToAssign} onClose={() => setOrderToAssign(null)} />}
    </>
  );
}
