import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../hooks/forms/useApiForm';
import { useApplyReferralCode } from '../../hooks/wallet/useReferral';
import { showToast } from '../../state/overlayStore';
import Button from '../controls/Button';
import FormField from '../forms/FormField';
import Sheet from '../overlays/Sheet';
import Notice from '../ui/Notice';

export default function ReferralCodeSheet({ onClose }) {
  const { t } = useTranslation();
  const applyReferralCode = useApplyReferralCode();
  const form = useApiForm({ schemaName: 'ReferralCodeInput', defaultValues: { code: '' } });
  const { errors } = form.formState;

  const submitCode = form.createSubmitHandler(async ({ code }) => {
    await applyReferralCode.mutateAsync(code);
    onClose();
    showToast({ message: t('wallet.enterCode.added') });
  });

  return (
    <Sheet
      title={t('wallet.enterCode.title')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <Button label={t('wallet.enterCode.submit')} loading={form.isSubmitting} onPress={submitCode} />
      }
      onClose={onClose}
    >
      <Notice tone="primary" art="gift" message={t('wallet.enterCode.hint')} />
      <FormField
        autoFocus
        form={form}
        name="code"
        label={t('wallet.enterCode.label')}
        error={(errors.code ?? errors.root)?.message}
        direction="ltr"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
