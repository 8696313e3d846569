import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PARCEL_SIZE_ART } from '../../constants/art';
import { useFormat } from '../../hooks/core/useFormat';
import { isolateLeftToRight, joinDetails } from '../../utils/text';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

function ParcelContents({ parcel }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Art name={PARCEL_SIZE_ART[parcel.size]} size={56} />
      <Column grow>
        <Text variant="subtitle">{t(`orders.parcelSizes.${parcel.size}`)}</Text>
        {Boolean(parcel.description) && <Text color="hint">{parcel.description}</Text>}
      </Column>
    </Row>
  );
}

function OrderLine({ line, price, action }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const textProps = line.isRemoved ? { color: 'hint', style: styles.removed } : {};

  return (
    <Row align="flex-start">
      <Tag label={isolateLeftToRight(`${line.qty}×`)} />
      <Column grow align="flex-start">
        <Text variant="bodyLarge" weight="medium" {...textProps}>
          {getTranslation(line)}
        </Text>
        {line.addons.length > 0 && (
          <Text color="hint">{joinDetails(...line.addons.map((addon) => getTranslation(addon)))}</Text>
        )}
        {line.isRemoved && <Tag tone="warning" label={t('orders.lineRemoved')} />}
      </Column>
      {Boolean(price) && (
        <Text color="secondary" {...textProps}>
          {price}
        </Text>
      )}
      {action}
    </Row>
  );
}

/** The lines of a goods order, or what a parcel holds. `renderAction(line)` adds a control after each line. */
export default function OrderLines({ order, showPrices = true, renderAction }) {
  const { formatMoney } = useFormat();

  if (order.parcel) return <ParcelContents parcel={order.parcel} />;
  return (
    <Column gap="md">
      {order.lines.map((line) => (
        <Column key={line.id} gap="sm">
          <OrderLine
            line={line}
            price={showPrices && formatMoney(line.lineTotal, order.currency)}
            action={renderAction?.(line)}
          />
          {Boolean(line.note) && !line.isRemoved && <Notice icon="chatbox-outline" message={line.note} />}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ removed: { textDecorationLine: 'line-through' } });
