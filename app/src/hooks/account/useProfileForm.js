import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../state/overlayStore';
import { storeKeys } from '../browse/useStores';
import { useApiForm } from '../forms/useApiForm';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useUpdateAccount } from './useAccount';

/** The form of a screen that edits the account fields in `defaultValues`. `saveProfile` saves and goes back. */
export function useProfileForm(defaultValues) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const updateAccount = useUpdateAccount();
  const form = useApiForm({
    schemaName: 'UserUpdate',
    defaultValues,
    fieldsByErrorCode: { invalid_phone: 'contactPhone' },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  const saveProfile = form.createSubmitHandler(async (changes) => {
    await updateAccount.mutateAsync(changes);
    // Recommended stores depend on the preferred cuisines.
    if (changes.preferredCuisines) queryClient.invalidateQueries({ queryKey: storeKeys.all });
    showToast({ message: t('common.saved') });
    navigation.goBack();
  });

  return { form, saveProfile };
}
