import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normalizeDigits } from '../../../utils/text';
import OptionCard from '../../controls/OptionCard';
import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';

const KINDS = ['promotion', 'coupon'];

/** Chooses between a promotion and a coupon with a code. `children` are further fields. */
export default function RedemptionCard({ form, children }) {
  const { t } = useTranslation();
  const { field: kind } = useController({ control: form.control, name: 'kind' });

  function changeCode(text) {
    form.setValue('code', normalizeDigits(text), { shouldDirty: true });
    form.clearErrors('code');
  }

  return (
    <FormCard icon="ticket" tone="success" title={t('dealEditor.redemption')}>
      {KINDS.map((value) => (
        <OptionCard
          key={value}
          label={t(`dealEditor.kinds.${value}.label`)}
          description={t(`dealEditor.kinds.${value}.description`)}
          checked={kind.value === value}
          onPress={() => kind.onChange(value)}
        />
      ))}
      {kind.value === 'coupon' && (
        <FormField
          form={form}
          name="code"
          rule={{ required: true }}
          label={t('dealEditor.fields.code')}
          direction="ltr"
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          onChangeText={changeCode}
        />
      )}
      {children}
    </FormCard>
  );
}
