import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { useTransitionOrder } from '../../../hooks/orders/useOrders';
import { toggleElement } from '../../../utils/lists';
import { listActiveLines } from '../../../utils/orders/lines';
import { isolateLeftToRight, joinDetails } from '../../../utils/text';
import Button from '../../controls/Button';
import OptionRow from '../../controls/OptionRow';
import ProgressBar from '../../data/ProgressBar';
import Sheet from '../../overlays/Sheet';
import Art from '../../ui/Art';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

/** The pickup checklist. Checking entries is an aid to the rider and is not required. */
export default function PickupSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const transitionOrder = useTransitionOrder();
  const [checkedIds, setCheckedIds] = useState([]);

  const entries = job.parcel
    ? [
        {
          id: 'contents',
          label: t(`orders.parcelSizes.${job.parcel.size}`),
          description: job.parcel.description,
        },
        { id: 'packaging', label: t('rider.pickup.sealed') },
      ]
    : listActiveLines(job).map((line) => ({
        id: line.id,
        label: `${isolateLeftToRight(`${line.qty}×`)} ${getTranslation(line)}`,
        description: joinDetails(...line.addons.map((addon) => getTranslation(addon)), line.note),
      }));
  const progress = t('rider.pickup.progress', {
    checkedCount: checkedIds.length,
    totalCount: entries.length,
  });

  function toggleEntry(entryId) {
    selectionAsync();
    setCheckedIds((ids) => toggleElement(ids, entryId));
  }

  return (
    <Sheet
      title={t('rider.pickup.title')}
      footer={
        <Button
          label={t('rider.pickup.confirm')}
          loading={transitionOrder.isPending}
          onPress={() => transitionOrder.mutate({ orderId: job.id, status: 'picked_up' })}
        />
      }
      onClose={onClose}
    >
      <Row gap="lg">
        <Art name={job.parcel ? 'parcel' : 'shoppingBags'} size={64} />
        <Column grow gap="xs">
          <Text variant="headline">{t('common.orderNumber', { number: job.number })}</Text>
          <ProgressBar fraction={checkedIds.length / entries.length} label={progress} color="successFill" />
          <Text variant="caption" color="hint">
            {progress}
          </Text>
        </Column>
      </Row>
      <Card gap="xs">
        {entries.map(({ id, ...entry }) => (
          <OptionRow
            key={id}
            role="checkbox"
            checked={checkedIds.includes(id)}
            onPress={() => toggleEntry(id)}
            {...entry}
          />
        ))}
      </Card>
    </Sheet>
  );
}
