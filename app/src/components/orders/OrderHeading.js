import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { useOrderText } from '../../hooks/orders/useOrderText';
import Column from '../ui/Column';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OrderStatusTag from './OrderStatusTag';

/** The store's photo and name, with the order's status and date. */
export default function OrderHeading({ order }) {
  const { formatDayAndTime } = useFormat();
  const { getTitle } = useOrderText();
  return (
    <Row gap="md">
      <Photo url={order.store?.photoUrl} storeType={order.store?.type} artSize={36} style={styles.photo} />
      <Column grow>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="subtitle">{getTitle(order)}</Text>
          <OrderStatusTag order={order} />
        </Row>
        <Text color="hint">{formatDayAndTime(order.createdAt, order.timeZone)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: radius.control } });
