import { useIsFocused } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ArtSelector from '../../../components/controls/ArtSelector';
import Button from '../../../components/controls/Button';
import RowGroup from '../../../components/data/RowGroup';
import FieldError from '../../../components/forms/FieldError';
import FormField from '../../../components/forms/FormField';
import PhoneField from '../../../components/forms/PhoneField';
import IntroCard from '../../../components/layout/IntroCard';
import Screen from '../../../components/layout/Screen';
import TitledCard from '../../../components/layout/TitledCard';
import ParcelAddressRow from '../../../components/parcel/ParcelAddressRow';
import SignInPrompt from '../../../components/states/SignInPrompt';
import { PARCEL_SIZE_ART } from '../../../constants/art';
import { useUser } from '../../../hooks/account/useAccount';
import { useDestination } from '../../../hooks/addresses/useDestination';
import { useQuote, useValidateParcel } from '../../../hooks/checkout/useQuotes';
import { useErrorMessage } from '../../../hooks/core/useErrorMessage';
import { useFormat } from '../../../hooks/core/useFormat';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';

export default function ParcelScreen({ navigation }) {
  const { t } = useTranslation();
  if (useUser()) return <ParcelForm navigation={navigation} />;
  return (
    <Screen title={t('parcel.title')}>
      <SignInPrompt illustration="parcel" message={t('parcel.banner.message')} />
    </Screen>
  );
}

function ParcelForm({ navigation }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { address } = useDestination();
  const validateMutation = useValidateParcel();
  const form = useApiForm({
    schemaName: 'ParcelOrderInput',
    defaultValues: {
      pickupAddressId: address?.id ?? null,
      dropoffAddressId: null,
      size: 'small',
      description: '',
      recipientName: '',
      recipientPhone: '',
    },
    fieldsByErrorCode: { invalid_phone: 'recipientPhone' },
  });
  const [pickupAddressId, dropoffAddressId, size] = useWatch({
    control: form.control,
    name: ['pickupAddressId', 'dropoffAddressId', 'size'],
  });
  const hasRoute =
    pickupAddressId !== null && dropoffAddressId !== null && pickupAddressId !== dropoffAddressId;
  const { data: quote, refusal } = useQuote(
    'parcel',
    { pickupAddressId, dropoffAddressId, size },
    { enabled: hasRoute },
  );
  // Only while focused: placing the order removes this screen from below the checkout.
  useDiscardGuard(useIsFocused() && form.formState.isDirty);

  async function openCheckout(parcel) {
    const { currency } = await validateMutation.mutateAsync(parcel);
    navigation.navigate('ParcelCheckout', { parcel, currency });
  }

  const footer = (
    <>
      <FieldError message={refusal ? getErrorMessage(refusal) : form.formState.errors.root?.message} />
      <Button
        label={t('common.continue')}
        value={quote && formatMoney(quote.total, quote.currency)}
        loading={form.isSubmitting}
        onPress={form.createSubmitHandler(openCheckout)}
      />
    </>
  );

  return (
    <Screen title={t('parcel.title')} scroll footer={footer}>
      <IntroCard art="scooter" title={t('parcel.banner.title')} message={t('parcel.banner.message')} />
      <RowGroup>
        <ParcelAddressRow
          form={form}
          name="pickupAddressId"
          icon="cube"
          title={t('parcel.pickup')}
          placeholder={t('parcel.pickupPlaceholder')}
        />
        <ParcelAddressRow
          form={form}
          name="dropoffAddressId"
          icon="location"
          title={t('parcel.dropoff')}
          placeholder={t('parcel.dropoffPlaceholder')}
          validate={(addressId, values) => addressId !== values.pickupAddressId || t('parcel.sameAddress')}
        />
      </RowGroup>
      <TitledCard title={t('parcel.contents')}>
        <ArtSelector
          label={t('parcel.size')}
          options={Object.entries(PARCEL_SIZE_ART).map(([value, art]) => ({
            value,
            art,
            label: t(`common.parcelSizes.${value}`),
            description: t(`parcel.sizes.${value}`),
          }))}
          value={size}
          onChange={(value) => form.setValue('size', value)}
        />
        <FormField
          form={form}
          name="description"
          label={t('parcel.description')}
          placeholder={t('parcel.descriptionPlaceholder')}
        />
      </TitledCard>
      <TitledCard title={t('parcel.recipient')}>
        <FormField
          form={form}
          name="recipientName"
          label={t('parcel.recipientName')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <PhoneField
          form={form}
          name="recipientPhone"
          label={t('parcel.recipientPhone')}
          hint={t('parcel.recipientPhoneHint')}
          autoComplete="off"
        />
      </TitledCard>
    </Screen>
  );
}
