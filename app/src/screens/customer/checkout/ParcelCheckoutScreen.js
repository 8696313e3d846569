import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CheckoutForm from '../../../components/checkout/CheckoutForm';
import RewardToggles from '../../../components/checkout/RewardToggles';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import { useAddresses } from '../../../hooks/addresses/useAddresses';
import { useQuote } from '../../../hooks/checkout/useQuotes';
import { useFormat } from '../../../hooks/core/useFormat';
import { splitPhone } from '../../../utils/account/phone';
import { isolateLeftToRight, joinDetails } from '../../../utils/text';

export default function ParcelCheckoutScreen({ navigation, route }) {
  const { parcel, currency } = route.params;
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { data: addresses } = useAddresses();
  const [rewardChoices, setRewardChoices] = useState({ useCashback: false });
  const input = { ...parcel, ...rewardChoices };
  const quoteResult = useQuote('parcel', input);
  const { data: quote, refusal } = quoteResult;
  const getAddressLine = (addressId) => addresses?.find(({ id }) => id === addressId)?.line;

  return (
    <CheckoutForm
      kind="parcel"
      input={input}
      currency={currency}
      quoteResult={quoteResult}
      summary={{
        title: parcel.description,
        detail: joinDetails(
          t(`common.parcelSizes.${parcel.size}`),
          quote && formatDistance(quote.distanceKm),
        ),
      }}
      requiredAction={refusal && { label: t('parcel.edit'), onPress: () => navigation.goBack() }}
    >
      <RowGroup>
        <ListRow icon="cube" title={t('parcel.pickup')} subtitle={getAddressLine(parcel.pickupAddressId)} />
        <ListRow
          icon="location"
          title={t('parcel.dropoff')}
          subtitle={getAddressLine(parcel.dropoffAddressId)}
        />
        <ListRow
          icon="person"
          title={parcel.recipientName}
          subtitle={isolateLeftToRight(splitPhone(parcel.recipientPhone).nationalNumber)}
        />
      </RowGroup>
      {quote && <RewardToggles quote={quote} choices={rewardChoices} onChange={setRewardChoices} />}
    </CheckoutForm>
  );
}
