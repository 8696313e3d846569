import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReorder } from '../../hooks/orders/useReorder';
import Button from '../controls/Button';

export default function ReorderButton({ order, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reorderLines = useReorder();
  const isParcel = order.kind === 'parcel';
  return (
    <Button
      icon={isParcel ? 'cube-outline' : 'repeat'}
      label={t(isParcel ? 'orders.newParcel' : 'orders.reorder')}
      onPress={() => (isParcel ? navigation.navigate('Parcel') : reorderLines(order))}
      {...buttonProps}
    />
  );
}
