import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { requestConfirmation } from '../../state/overlayStore';
import Button from '../controls/Button';

/** Asks, then runs `mutation` with the id of `entity`, a section or an item. Its texts are below `keyPrefix`. */
export default function DeleteButton({ keyPrefix, entity, mutation, onDeleted }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t(`${keyPrefix}.deleteTitle`, { name: getTranslation(entity) }),
      message: t(`${keyPrefix}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(entity.id, { onSuccess: onDeleted });
  }

  return (
    <Button
      variant="destructiveText"
      icon="trash-outline"
      label={t(`${keyPrefix}.delete`)}
      loading={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
