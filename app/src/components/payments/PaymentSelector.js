import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useAddPaymentMethod } from '../../hooks/checkout/usePaymentMethods';
import { formatMaskedNumber, formatMethodName } from '../../utils/checkout/paymentMethods';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import ChoiceTile from '../controls/ChoiceTile';
import OptionCard from '../controls/OptionCard';
import Touchable from '../controls/Touchable';
import TitledCard from '../layout/TitledCard';
import Sheet from '../overlays/Sheet';
import Skeleton from '../states/Skeleton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import PaymentNote from './PaymentNote';

/** Takes the result of usePaymentChoice. Choosing a type with no saved method opens the gateway's page. */
export default function PaymentSelector({
  kind,
  payMethods,
  savedMethods,
  selectedMethod,
  selectMethod,
  isLoading,
  hasLoadFailed,
  reloadMethods,
}) {
  const { t } = useTranslation();
  const addMutation = useAddPaymentMethod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedType = selectedMethod?.type ?? 'cash';
  const listMethods = (type) => savedMethods.filter((method) => method.type === type);

  function chooseMethod(method) {
    selectMethod(method);
    setIsSheetOpen(false);
  }

  function addMethod(type) {
    addMutation.mutate(type, { onSuccess: (method) => method && chooseMethod(method) });
  }

  function renderTile(type) {
    const method = type === selectedType ? selectedMethod : listMethods(type)[0];
    const typeName = t(`common.payMethods.${type}`);
    return (
      <ChoiceTile
        key={type}
        icon={type}
        label={method ? formatMaskedNumber(method) : typeName}
        aria-label={joinDetails(typeName, method && formatMethodName(method))}
        selected={type === selectedType}
        loading={addMutation.isPending && addMutation.variables === type}
        disabled={addMutation.isPending}
        onPress={() => (method || type === 'cash' ? chooseMethod(method) : addMethod(type))}
      />
    );
  }

  if (isLoading) {
    return (
      <TitledCard title={t('checkout.payWith')}>
        <Skeleton height={76} shape="control" />
        <Skeleton width="70%" />
      </TitledCard>
    );
  }
  const changeButton = selectedMethod && (
    <Touchable hitSlop={spacing.md} onPress={() => setIsSheetOpen(true)}>
      <Text variant="label" color="primary">
        {t(`payments.change.${selectedType}`)}
      </Text>
    </Touchable>
  );

  return (
    <TitledCard title={t('checkout.payWith')} accessory={changeButton}>
      <Row role="radiogroup" aria-label={t('checkout.payWith')} align="stretch">
        {payMethods.map(renderTile)}
      </Row>
      {selectedMethod ? (
        <PaymentNote icon="lock-closed" message={t('checkout.chargeNote')} />
      ) : (
        <PaymentNote icon="information-circle" message={t(`checkout.cashNote.${kind}`)} />
      )}
      {hasLoadFailed && (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('payments.reload')}
          onPress={reloadMethods}
        />
      )}
      {isSheetOpen && selectedMethod && (
        <Sheet
          title={t('checkout.payWith')}
          footer={
            <Button
              variant="tinted"
              icon="add"
              label={t(`payments.add.${selectedType}`)}
              loading={addMutation.isPending}
              onPress={() => addMethod(selectedType)}
            />
          }
          onClose={() => setIsSheetOpen(false)}
        >
          {listMethods(selectedType).map((method) => (
            <OptionCard
              key={method.id}
              label={formatMethodName(method)}
              checked={method.id === selectedMethod.id}
              onPress={() => chooseMethod(method)}
            />
          ))}
          <PaymentNote icon="lock-closed" message={t('payments.securityNote')} />
        </Sheet>
      )}
    </TitledCard>
  );
}
