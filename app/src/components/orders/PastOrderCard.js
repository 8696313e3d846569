import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { listActiveLines } from '../../utils/orders/lines';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Stars from '../reviews/Stars';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OrderHeading from './OrderHeading';
import ReorderButton from './ReorderButton';

export default function PastOrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, getTranslation } = useFormat();
  const lineNames = listActiveLines(order).map((line) => getTranslation(line));

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('OrderDetails', { orderId: order.id })}>
        <Column gap="md">
          <OrderHeading order={order} />
          <Row gap="lg">
            <Text color="secondary" numberOfLines={1} grow>
              {joinDetails(order.parcel?.description, ...lineNames)}
            </Text>
            <Text variant="label">{formatMoney(order.total, order.currency)}</Text>
          </Row>
        </Column>
      </Touchable>
      <Row>
        {order.review && (
          <Row grow>
            <Stars size={20} value={order.review.storeStars ?? order.review.deliveryStars} />
          </Row>
        )}
        {order.status === 'delivered' && !order.review && (
          <Button
            compact
            grow
            variant="secondary"
            icon="star-outline"
            label={t('reviews.rate')}
            onPress={() => navigation.navigate('RateOrder', { orderId: order.id })}
          />
        )}
        <ReorderButton compact grow variant="tinted" order={order} />
      </Row>
    </Card>
  );
}
