import { useTranslation } from 'react-i18next';

import { requestConfirmation, showToast } from '../../state/overlayStore';
import { useOrderAction } from './useAdminOrders';

/** An order action that needs no input: `runAction(body)` asks first. `textValues` fill the dialog's text. */
export function useConfirmedOrderAction(orderId, action, textValues) {
  const { t } = useTranslation();
  const mutation = useOrderAction(orderId, action, {
    onSuccess: () => showToast({ message: t(`admin.actions.${action}.done`) }),
  });

  async function runAction(body) {
    const isConfirmed = await requestConfirmation({
      title: t(`admin.actions.${action}.title`, textValues),
      message: t(`admin.actions.${action}.message`),
      confirmLabel: t(`admin.actions.${action}.label`),
    });
    if (isConfirmed) mutation.mutate(body);
  }

  return { runAction, isPending: mutation.isPending };
}
