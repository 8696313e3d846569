import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FieldPair from '../../editors/FieldPair';
import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';

/** The commission, rider pay and parcel price fields of the city editor. */
export default function TariffCards({ form }) {
  const { t } = useTranslation();
  const currency = useWatch({ control: form.control, name: 'currency' });

  const getHeading = (key) => ({
    title: t(`cities.editor.${key}.title`),
    hint: t(`cities.editor.${key}.subtitle`),
  });
  const renderAmountFields = (...names) => (
    <FieldPair>
      {names.map((name) => (
        <FormField
          key={name}
          form={form}
          name={name}
          currency={currency}
          label={t(`cities.editor.${name}`)}
        />
      ))}
    </FieldPair>
  );

  return (
    <>
      <FormCard icon="storefront" tone="warning" {...getHeading('stores')}>
        <FormField
          form={form}
          name="commissionPercent"
          label={t('cities.editor.commissionPercent')}
          suffix="%"
        />
      </FormCard>
      <FormCard icon="bicycle" tone="success" {...getHeading('riders')}>
        {renderAmountFields('riderBasePay', 'riderPayPerKm')}
        <FormField
          form={form}
          name="riderCashLimit"
          currency={currency}
          label={t('cities.editor.riderCashLimit')}
          hint={t('cities.editor.riderCashLimitHint')}
        />
      </FormCard>
      <FormCard icon="cube" {...getHeading('parcels')}>
        {renderAmountFields('parcelBaseFee', 'parcelFeePerKm')}
        {renderAmountFields('parcelMediumSurcharge', 'parcelLargeSurcharge')}
      </FormCard>
    </>
  );
}
