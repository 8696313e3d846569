import { useTranslation } from 'react-i18next';

import FieldPair from '../../editors/FieldPair';
import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';

export default function LimitsCard({ form, currency, usedCount }) {
  const { t } = useTranslation();
  return (
    <FormCard
      icon="options"
      tone="secondary"
      title={t('dealEditor.limits')}
      hint={t('dealEditor.limitsHint')}
    >
      <FormField
        form={form}
        name="minSubtotal"
        currency={currency}
        label={t('dealEditor.fields.minSubtotal')}
        placeholder={t('deals.noMinimum')}
      />
      <FieldPair>
        <FormField
          form={form}
          name="maxUses"
          rule={{ minimum: Math.max(1, usedCount) }}
          label={t('dealEditor.fields.maxUses')}
          placeholder={t('dealEditor.noLimit')}
        />
        <FormField
          form={form}
          name="perUserUses"
          label={t('dealEditor.fields.perUserUses')}
          placeholder={t('dealEditor.noLimit')}
        />
      </FieldPair>
    </FormCard>
  );
}
