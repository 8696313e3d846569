import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PreviewFrame from '../../../components/dealEditor/PreviewFrame';
import RewardRulePreview from '../../../components/dealEditor/rewardRule/RewardRulePreview';
import FieldPair from '../../../components/editors/FieldPair';
import FormCard from '../../../components/editors/FormCard';
import SubmitFooter from '../../../components/editors/SubmitFooter';
import FormField from '../../../components/forms/FormField';
import Screen from '../../../components/layout/Screen';
import Card from '../../../components/ui/Card';
import ReferralOffer from '../../../components/wallet/ReferralOffer';
import { useFormat } from '../../../hooks/core/useFormat';
import { useUpdateRewardRule } from '../../../hooks/deals/useRewardRule';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { showToast } from '../../../state/overlayStore';
import { parseTypedAmount } from '../../../utils/typedNumbers';

export default function RewardRuleEditorScreen({ navigation, route }) {
  const { currency, ...savedRule } = route.params.rule;
  const { city } = route.params;
  const { t } = useTranslation();
  const { formatMoney, getCurrencySymbol, getTranslation } = useFormat();
  const updateRule = useUpdateRewardRule(city.id);
  const form = useApiForm({ schemaName: 'RewardRuleInput', defaultValues: savedRule });
  const rule = useWatch({ control: form.control });
  useDiscardGuard(form.hasUnsavedChanges);

  const getFieldProps = (name) => ({
    form,
    name,
    label: t(`dealEditor.fields.${name}`, { unit: formatMoney(1, currency) }),
  });

  async function saveRule(values) {
    await updateRule.mutateAsync(values);
    showToast({ message: t('dealEditor.rewards.saved') });
    navigation.goBack();
  }

  return (
    <Screen
      scroll
      title={t('dealEditor.rewards.edit')}
      subtitle={getTranslation(city)}
      footer={<SubmitFooter form={form} label={t('common.save')} onSubmit={saveRule} />}
    >
      <RewardRulePreview rule={rule} currency={currency} />
      <FormCard
        icon="sparkles"
        title={t('dealEditor.rewards.earning')}
        hint={t('dealEditor.rewards.earningHint')}
      >
        <FieldPair>
          <FormField {...getFieldProps('pointsPerUnit')} />
          <FormField {...getFieldProps('pointValue')} suffix={getCurrencySymbol(currency)} />
        </FieldPair>
        <FormField {...getFieldProps('cashbackPercent')} rule={{ maximum: 100 }} suffix="%" />
      </FormCard>
      <FormCard
        icon="gift"
        tone="warning"
        title={t('dealEditor.rewards.referrals')}
        hint={t('dealEditor.rewards.referralsHint')}
      >
        <FormField {...getFieldProps('referralBonus')} currency={currency} />
        <PreviewFrame>
          <Card>
            <ReferralOffer bonus={parseTypedAmount(rule.referralBonus, currency)} currency={currency} />
          </Card>
        </PreviewFrame>
      </FormCard>
    </Screen>
  );
}
