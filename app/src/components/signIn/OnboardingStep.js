import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '../../hooks/account/useAccount';
import { INLINE_ERROR } from '../../hooks/core/useMutationErrorToast';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useApplyReferralCode } from '../../hooks/wallet/useReferral';
import inputRules from '../../services/generated/inputRules.json';
import ProfileFields from '../account/ProfileFields';
import BrandScreen from '../brand/BrandScreen';
import ArtSelector from '../controls/ArtSelector';
import Button from '../controls/Button';
import FormField from '../forms/FormField';
import Section from '../layout/Section';
import Notice from '../ui/Notice';
import RequestNotice from './RequestNotice';

const ART_BY_ROLE = { customer: 'shoppingBags', rider: 'scooter', store_operator: 'store' };

/** Asks a new `user` for a name, a role and an optional invite code. */
export default function OnboardingStep({ user, onBack }) {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount(INLINE_ERROR);
  const applyReferralCode = useApplyReferralCode();
  const form = useApiForm({
    schemaName: 'UserUpdate',
    defaultValues: { name: '', contactPhone: user.contactPhone ?? '', role: user.role, inviteCode: '' },
    fieldsByErrorCode: {
      invalid_phone: 'contactPhone',
      referral_code_not_found: 'inviteCode',
      referral_not_allowed: 'inviteCode',
      referral_closed: 'inviteCode',
    },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const { root: requestError, ...fieldErrors } = form.formState.errors;
  const canEnterInviteCode = roleField.value === 'customer' && !applyReferralCode.isSuccess;

  // Saving the name ends onboarding, so the invite code goes first, while its error can still be corrected.
  const submitProfile = form.createSubmitHandler(async ({ inviteCode, ...profile }) => {
    if (canEnterInviteCode && inviteCode.trim()) await applyReferralCode.mutateAsync(inviteCode);
    await updateAccount.mutateAsync(profile);
  });

  return (
    <BrandScreen
      art="wave"
      title={t('signIn.onboarding.title')}
      message={t('signIn.onboarding.message')}
      footer={
        <>
          <RequestNotice
            isPending={form.isSubmitting}
            errorMessage={Object.keys(fieldErrors).length === 0 ? requestError?.message : null}
          />
          <Button label={t('common.continue')} loading={form.isSubmitting} onPress={submitProfile} />
        </>
      }
      onBack={onBack}
    >
      <Section title={t('signIn.onboarding.role')}>
        <ArtSelector
          options={Object.entries(ART_BY_ROLE).map(([value, art]) => ({
            value,
            art,
            label: t(`signIn.onboarding.roles.${value}`),
          }))}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        {roleField.value !== 'customer' && (
          <Notice tone="info" icon="information-circle" message={t('signIn.onboarding.approvalNote')} />
        )}
      </Section>
      <ProfileFields form={form} hasPhoneField={!user.phone} />
      {canEnterInviteCode && (
        <FormField
          form={form}
          name="inviteCode"
          rule={{ ...inputRules.ReferralCodeInput.code, required: false }}
          label={t('signIn.onboarding.inviteCode')}
          icon="gift-outline"
          direction="ltr"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {applyReferralCode.isSuccess && (
        <Notice tone="success" art="gift" message={t('signIn.onboarding.inviteApplied')} />
      )}
    </BrandScreen>
  );
}
