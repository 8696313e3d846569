import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { calculateSaleCost } from '../../../utils/deals/flashSaleForm';
import FieldPair from '../../editors/FieldPair';
import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';
import Notice from '../../ui/Notice';

/** The price and stock of a sale, and what it can cost the platform. `sale` is undefined for a new one. */
export default function PriceCard({ form, currency, sale }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const values = useWatch({ control: form.control });
  const soldCount = sale?.soldCount ?? 0;
  const cost = calculateSaleCost(values, sale?.reimbursedPrice ?? values.item?.price, currency);

  return (
    <FormCard
      icon="pricetag"
      title={t('dealEditor.priceAndStock')}
      hint={values.item && t('dealEditor.regularPrice', { amount: formatPrice(values.item.price, currency) })}
    >
      <FieldPair>
        <FormField
          form={form}
          name="salePrice"
          currency={currency}
          label={t('dealEditor.fields.salePrice')}
          readOnly={soldCount > 0}
          hint={soldCount > 0 && t('dealEditor.priceLocked')}
        />
        <FormField
          form={form}
          name="stockCap"
          rule={{ minimum: Math.max(1, soldCount) }}
          label={t('dealEditor.fields.stockCap')}
        />
      </FieldPair>
      {cost !== null && (
        <Notice
          tone="info"
          icon="information-circle"
          message={t('dealEditor.saleCost', { amount: formatPrice(cost, currency) })}
        />
      )}
    </FormCard>
  );
}
