import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CartFooter from '../../../components/cart/CartFooter';
import CartLine from '../../../components/cart/CartLine';
import CouponCard from '../../../components/cart/CouponCard';
import DeliveryTimeCard from '../../../components/cart/DeliveryTimeCard';
import EmptyCart from '../../../components/cart/EmptyCart';
import QuoteSummary from '../../../components/checkout/QuoteSummary';
import RewardToggles from '../../../components/checkout/RewardToggles';
import SlotSheet from '../../../components/checkout/SlotSheet';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import Notice from '../../../components/ui/Notice';
import { useDestination } from '../../../hooks/addresses/useDestination';
import { useCartPreview } from '../../../hooks/checkout/useQuotes';
import { useFormat } from '../../../hooks/core/useFormat';
import { useCartStore } from '../../../state/cartStore';
import { requestConfirmation } from '../../../state/overlayStore';
import { countUnits } from '../../../utils/cart';
import { buildCartInput, describeCartLine } from '../../../utils/checkout/cartPreview';

export default function CartScreen({ navigation }) {
  const cart = useCartStore();
  return cart.store ? <FilledCart cart={cart} navigation={navigation} /> : <EmptyCart />;
}

function FilledCart({ cart, navigation }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { address } = useDestination();
  const { store, lines, scheduledFor, setOptions, clearCart } = cart;
  const cartInput = buildCartInput(cart, address);
  const { data: preview, refusal, query } = useCartPreview(cartInput, lines);
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  const openSlotSheet = () => setIsSlotSheetOpen(true);
  const openStore = () => navigation.popTo('Store', { storeId: store.id });

  async function confirmClear() {
    const isConfirmed = await requestConfirmation({
      title: t('cart.clear.title'),
      message: t('cart.clear.message', { store: getTranslation(store) }),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) clearCart();
  }

  return (
    <Screen
      title={t('cart.title')}
      subtitle={getTranslation(store)}
      actions={<IconButton icon="trash-outline" label={t('cart.clear.label')} onPress={confirmClear} />}
      footer={
        <CartFooter preview={preview} refusal={refusal} onAddItems={openStore} onSchedule={openSlotSheet} />
      }
      scroll
      onRefresh={query.refetch}
    >
      {preview?.problems.includes('outside_delivery_area') && (
        <Notice icon="location" message={t('cart.outsideArea')} />
      )}
      <RowGroup>
        {lines.map((line) => (
          <CartLine
            key={line.key}
            store={store}
            line={line}
            {...describeCartLine(line, preview?.linesByKey[line.key])}
          />
        ))}
        <Button compact variant="text" icon="add" label={t('cart.addMore')} onPress={openStore} />
      </RowGroup>
      <CouponCard
        cartInput={cartInput}
        preview={preview}
        onChange={(couponCode) => setOptions({ couponCode })}
      />
      {preview && <RewardToggles quote={preview.quote} choices={cart} onChange={setOptions} />}
      <DeliveryTimeCard
        storeId={store.id}
        scheduledFor={scheduledFor}
        preview={preview}
        onDeliverNow={() => setOptions({ scheduledFor: null })}
        onSchedule={openSlotSheet}
      />
      <QuoteSummary
        title={t('cart.summary')}
        detail={t('common.itemCount', { count: countUnits(lines) })}
        quote={preview?.quote}
        query={query}
      />
      {isSlotSheetOpen && <SlotSheet storeId={store.id} onClose={() => setIsSlotSheetOpen(false)} />}
    </Screen>
  );
}
