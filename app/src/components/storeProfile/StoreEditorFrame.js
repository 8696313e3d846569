import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '../../hooks/core/useMutationErrorToast';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useUpdateOwnStore } from '../../hooks/store/useOwnStore';
import { showToast } from '../../state/overlayStore';
import SubmitFooter from '../editors/SubmitFooter';
import Screen from '../layout/Screen';

/** The screen around a `form` of OwnStoreUpdate fields. It saves them and goes back. */
export default function StoreEditorFrame({ title, form, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateStore = useUpdateOwnStore(INLINE_ERROR);
  useDiscardGuard(form.hasUnsavedChanges);

  async function saveChanges(changes) {
    await updateStore.mutateAsync(changes);
    showToast({ message: t('common.saved') });
    navigation.goBack();
  }

  return (
    <Screen
      scroll
      title={title}
      footer={<SubmitFooter form={form} label={t('common.save')} onSubmit={saveChanges} />}
    >
      {children}
    </Screen>
  );
}
