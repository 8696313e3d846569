import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useReportMissingItem } from '../../hooks/orders/useOrders';
import ItemPickerSheet from '../browse/ItemPickerSheet';
import Button from '../controls/Button';
import OptionRow from '../controls/OptionRow';
import Sheet from '../overlays/Sheet';
import Notice from '../ui/Notice';

export default function MissingItemSheet({ order, line, onClose }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const report = useReportMissingItem();
  const [markOutOfStock, setMarkOutOfStock] = useState(true);
  const [isPicking, setIsPicking] = useState(false);
  const policy = order.missingItemPolicy;
  const isLastLine = order.lines.every((other) => other.id === line.id || other.isRemoved);
  const cancelsOrder = policy === 'cancel_order' || isLastLine;
  const isProposing = report.isPending && report.variables.replacementItemId !== null;

  const sendReport = (replacementItemId) =>
    report.mutate(
      { orderId: order.id, lineId: line.id, replacementItemId, markOutOfStock },
      { onSuccess: onClose },
    );

  return (
    <Sheet
      title={t('board.missing.title', { name: getTranslation(line) })}
      footer={
        <>
          {policy === 'replace_item' && (
            <Button
              icon="swap-horizontal"
              label={t('board.missing.suggest')}
              loading={isProposing}
              onPress={() => setIsPicking(true)}
            />
          )}
          <Button
            variant={cancelsOrder ? 'destructiveText' : 'secondary'}
            label={t(cancelsOrder ? 'board.missing.cancelOrder' : 'board.missing.remove')}
            loading={report.isPending && !isProposing}
            disabled={isProposing}
            onPress={() => sendReport(null)}
          />
        </>
      }
      onClose={onClose}
    >
      <Notice tone="info" icon="person-outline" message={t(`board.missing.policies.${policy}`)} />
      <OptionRow
        role="checkbox"
        label={t('board.missing.markSoldOut')}
        description={t('board.missing.markSoldOutHint')}
        checked={markOutOfStock}
        onPress={() => setMarkOutOfStock(!markOutOfStock)}
      />
      {isPicking && (
        <ItemPickerSheet
          storeId={order.storeId}
          title={t('board.missing.suggest')}
          onSelect={(item) => sendReport(item.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
