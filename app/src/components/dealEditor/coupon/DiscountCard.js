import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChipSelector from '../../controls/ChipSelector';
import FieldPair from '../../editors/FieldPair';
import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';

const DISCOUNT_TYPES = ['percent', 'fixed'];

export default function DiscountCard({ form, currency, fundedBy }) {
  const { t } = useTranslation();
  const { field: discountType } = useController({ control: form.control, name: 'discountType' });

  return (
    <FormCard icon="pricetag" title={t('dealEditor.discount')} hint={t(`dealEditor.fundedBy.${fundedBy}`)}>
      <ChipSelector
        wrap
        options={DISCOUNT_TYPES.map((value) => ({ value, label: t(`dealEditor.discountTypes.${value}`) }))}
        value={discountType.value}
        onChange={discountType.onChange}
      />
      {discountType.value === 'percent' ? (
        <FieldPair>
          <FormField
            form={form}
            name="percent"
            rule={{ required: true }}
            label={t('dealEditor.fields.percent')}
            suffix="%"
          />
          <FormField
            form={form}
            name="maxDiscount"
            rule={{ exclusiveMinimum: 0 }}
            currency={currency}
            label={t('dealEditor.fields.maxDiscount')}
            placeholder={t('dealEditor.noLimit')}
          />
        </FieldPair>
      ) : (
        <FormField
          form={form}
          name="fixed"
          rule={{ required: true, exclusiveMinimum: 0 }}
          currency={currency}
          label={t('dealEditor.fields.fixed')}
        />
      )}
    </FormCard>
  );
}
