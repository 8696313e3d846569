import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndDeal, useSaveDeal } from '../../hooks/deals/useManagedDeals';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { requestConfirmation, showToast } from '../../state/overlayStore';
import Button from '../controls/Button';
import SubmitFooter from '../editors/SubmitFooter';
import Screen from '../layout/Screen';

/**
 * The screen around the fields of a coupon or flash sale. It saves `buildInput(values)` to the collection at
 * `path`, and can end `deal`, which is undefined for a new one.
 */
export default function DealEditor({ dealType, path, deal, form, buildInput, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveDeal = useSaveDeal(path, deal?.id);
  const endDeal = useEndDeal(path, deal?.id);
  const isFinished = saveDeal.isSuccess || endDeal.isSuccess;

  useDiscardGuard(form.hasUnsavedChanges && !isFinished);
  // Leaving in an effect gives the discard guard a render in which to turn off.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function submitValues(values) {
    await saveDeal.mutateAsync(buildInput(values));
    showToast({ message: t('common.saved') });
  }

  async function confirmEnd() {
    const isConfirmed = await requestConfirmation({
      title: t('dealEditor.end.title'),
      message: t('dealEditor.end.message'),
      confirmLabel: t('dealEditor.end.confirm'),
      cancelLabel: t('dealEditor.end.cancel'),
      isDestructive: true,
    });
    if (isConfirmed)
      endDeal.mutate(undefined, { onSuccess: () => showToast({ message: t('dealEditor.end.done') }) });
  }

  return (
    <Screen
      scroll
      title={t(`dealEditor.${dealType}.${deal ? 'edit' : 'create'}`)}
      footer={
        <SubmitFooter
          form={form}
          label={t(deal ? 'common.save' : 'dealEditor.publish')}
          onSubmit={submitValues}
        />
      }
    >
      {children}
      {deal && deal.status !== 'ended' && (
        <Button
          variant="destructiveText"
          icon="stop-circle-outline"
          label={t('dealEditor.end.action')}
          loading={endDeal.isPending}
          onPress={confirmEnd}
        />
      )}
    </Screen>
  );
}
