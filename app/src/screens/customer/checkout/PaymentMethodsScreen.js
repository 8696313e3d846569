import { useTranslation } from 'react-i18next';

import Button from '../../../components/controls/Button';
import Screen from '../../../components/layout/Screen';
import PaymentNote from '../../../components/payments/PaymentNote';
import SavedMethodCard from '../../../components/payments/SavedMethodCard';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import SignInPrompt from '../../../components/states/SignInPrompt';
import Skeleton from '../../../components/states/Skeleton';
import Column from '../../../components/ui/Column';
import { useUser } from '../../../hooks/account/useAccount';
import { useAddPaymentMethod, usePaymentMethods } from '../../../hooks/checkout/usePaymentMethods';
import { useConfig } from '../../../hooks/core/useConfig';
import { useIsOnline } from '../../../hooks/core/useIsOnline';

export default function PaymentMethodsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const { data: config } = useConfig();
  const methodsQuery = usePaymentMethods();
  const addMutation = useAddPaymentMethod();
  const isCashOnly = config?.payMethods.every((payMethod) => payMethod === 'cash');

  function renderAddButton(type, variant) {
    return (
      <Button
        variant={variant}
        icon={type}
        label={t(`payments.add.${type}`)}
        loading={addMutation.isPending && addMutation.variables === type}
        disabled={!isOnline || (addMutation.isPending && addMutation.variables !== type)}
        onPress={() => addMutation.mutate(type)}
      />
    );
  }

  function renderMethods(methods) {
    if (methods.length > 0) {
      return (
        <>
          {methods.map((method) => (
            <SavedMethodCard key={method.id} method={method} />
          ))}
          <PaymentNote icon="lock-closed" message={t('payments.securityNote')} />
        </>
      );
    }
    return isCashOnly ? (
      <EmptyState
        illustration="banknote"
        title={t('payments.cashOnly.title')}
        message={t('payments.cashOnly.message')}
      />
    ) : (
      <EmptyState
        illustration="card"
        title={t('payments.empty.title')}
        message={t('payments.empty.message')}
      />
    );
  }

  if (!user) {
    return (
      <Screen title={t('payments.title')}>
        <SignInPrompt illustration="card" message={t('payments.empty.message')} />
      </Screen>
    );
  }
  const footer = (
    <>
      {renderAddButton('card', 'primary')}
      {renderAddButton('wallet', 'secondary')}
    </>
  );
  const skeleton = (
    <Column gap="md">
      <Skeleton height={130} shape="card" />
      <Skeleton height={130} shape="card" />
    </Column>
  );
  return (
    <Screen
      title={t('payments.title')}
      scroll
      footer={config && !isCashOnly && footer}
      onRefresh={methodsQuery.refetch}
    >
      <QueryView query={methodsQuery} skeleton={skeleton}>
        {renderMethods}
      </QueryView>
    </Screen>
  );
}
