import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AddressSheet from '../../../components/addresses/AddressSheet';
import EmptyCart from '../../../components/cart/EmptyCart';
import CheckoutForm from '../../../components/checkout/CheckoutForm';
import DeliveryTimeRow from '../../../components/checkout/DeliveryTimeRow';
import MissingItemRow from '../../../components/checkout/MissingItemRow';
import SlotSheet from '../../../components/checkout/SlotSheet';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import { useUser } from '../../../hooks/account/useAccount';
import { useAddressLabels } from '../../../hooks/addresses/useAddressLabels';
import { useQuote } from '../../../hooks/checkout/useQuotes';
import { useFormat } from '../../../hooks/core/useFormat';
import { useCartStore } from '../../../state/cartStore';
import { useCheckoutStore } from '../../../state/checkoutStore';
import { useDestinationStore } from '../../../state/destinationStore';
import { countUnits } from '../../../utils/cart';
import { buildCartInput, TIME_PROBLEMS } from '../../../utils/checkout/cartPreview';
import { joinDetails } from '../../../utils/text';

export default function CheckoutScreen({ navigation }) {
  const cart = useCartStore();
  return cart.store ? <GoodsCheckout cart={cart} navigation={navigation} /> : <EmptyCart />;
}

function GoodsCheckout({ cart, navigation }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { describeLabel } = useAddressLabels();
  const user = useUser();
  const { address, selectAddress } = useDestinationStore();
  const missingItemPolicy = useCheckoutStore((state) => state.missingItemPolicy);
  const [openSheet, setOpenSheet] = useState(null);
  const cartInput = buildCartInput(cart, address);
  const quoteResult = useQuote('goods', cartInput, { enabled: address !== null });
  const { data: quote, refusal } = quoteResult;
  const openAddressSheet = () => setOpenSheet('address');
  const openSlotSheet = () => setOpenSheet('slot');
  const closeSheet = () => setOpenSheet(null);

  function getRequiredAction() {
    if (!address || ['outside_delivery_area', 'not_found'].includes(refusal?.code))
      return { icon: 'location', label: t('checkout.address.choose'), onPress: openAddressSheet };
    if (TIME_PROBLEMS.includes(refusal?.code))
      return { icon: 'calendar', label: t('checkout.time.choose'), onPress: openSlotSheet };
    return refusal && { label: t('checkout.reviewCart'), onPress: () => navigation.popTo('Cart') };
  }

  return (
    <CheckoutForm
      kind="goods"
      input={{ ...cartInput, missingItemPolicy }}
      currency={cart.store.currency}
      quoteResult={quoteResult}
      summary={{
        title: getTranslation(cart.store),
        detail: t('common.itemCount', { count: countUnits(cart.lines) }),
      }}
      optionRows={<MissingItemRow />}
      requiredAction={getRequiredAction()}
    >
      <RowGroup>
        <ListRow
          icon="location"
          title={address ? describeLabel(address.label).text : t('checkout.address.title')}
          subtitle={address ? joinDetails(address.line, address.notes) : t('checkout.address.missing')}
          onPress={openAddressSheet}
        />
        <DeliveryTimeRow scheduledFor={cart.scheduledFor} quote={quote} onPress={openSlotSheet} />
        {!user?.contactPhone && !user?.phone && (
          <ListRow
            icon="call"
            title={t('checkout.phone.title')}
            subtitle={t('checkout.phone.hint')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
      </RowGroup>
      {openSheet === 'address' && (
        <AddressSheet
          title={t('checkout.address.title')}
          selectedId={address?.id}
          onSelect={selectAddress}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'slot' && <SlotSheet storeId={cart.store.id} onClose={closeSheet} />}
    </CheckoutForm>
  );
}
