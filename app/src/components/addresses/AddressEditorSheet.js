import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteAddress, useSaveAddress } from '../../hooks/addresses/useAddresses';
import { useDestination } from '../../hooks/addresses/useDestination';
import { useApiForm } from '../../hooks/core/useApiForm';
import { requestConfirmation } from '../../state/overlayStore';
import Button from '../controls/Button';
import Chip from '../controls/Chip';
import FieldError from '../forms/FieldError';
import FormField from '../forms/FormField';
import PinField from '../maps/PinField';
import Sheet from '../overlays/Sheet';
import Row from '../ui/Row';
import { findPresetLabel, ICONS_BY_PRESET_LABEL } from './addressLabels';

function PresetLabelChips({ form }) {
  const { t } = useTranslation();
  const selectedKey = findPresetLabel(useWatch({ control: form.control, name: 'label' }));
  return (
    <Row wrap>
      {Object.entries(ICONS_BY_PRESET_LABEL).map(([key, icon]) => (
        <Chip
          key={key}
          icon={icon}
          label={t(`addresses.labels.${key}`)}
          selected={key === selectedKey}
          onPress={() =>
            form.setValue('label', t(`addresses.labels.${key}`), { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </Row>
  );
}

function DeleteAddressButton({ address, onDelete }) {
  const { t } = useTranslation();
  const deleteAddress = useDeleteAddress(address.id);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('addresses.delete.title', { label: address.label }),
      message: t('addresses.delete.message'),
      confirmLabel: t('addresses.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAddress.mutate(undefined, { onSuccess: onDelete });
  }

  return (
    <Button
      variant="destructiveText"
      icon="trash-outline"
      label={t('common.delete')}
      loading={deleteAddress.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** Edits `address`, or adds one if that is undefined. `onSave` receives the saved address. */
export default function AddressEditorSheet({ address, onSave, onClose }) {
  const { t } = useTranslation();
  const destination = useDestination();
  const saveAddress = useSaveAddress(address?.id);
  const form = useApiForm({
    schemaName: 'AddressInput',
    defaultValues: {
      point: address ? { lat: address.lat, lng: address.lng } : null,
      line: address?.line ?? '',
      notes: address?.notes ?? '',
      label: address?.label ?? '',
    },
    fieldsByErrorCode: { city_not_served: 'point' },
  });
  const { field: pointField, fieldState: pointState } = useController({
    control: form.control,
    name: 'point',
    rules: { required: t('addresses.form.pinRequired') },
  });

  const submitAddress = form.createSubmitHandler(async ({ point, ...textFields }) => {
    onSave(await saveAddress.mutateAsync({ ...textFields, lat: point.lat, lng: point.lng }));
  });

  const footer = (
    <>
      {!pointState.error && <FieldError message={form.formState.errors.root?.message} />}
      <Row>
        {address && <DeleteAddressButton address={address} onDelete={onClose} />}
        <Button grow label={t('addresses.form.save')} loading={form.isSubmitting} onPress={submitAddress} />
      </Row>
    </>
  );

  return (
    <Sheet
      title={t(address ? 'addresses.form.editTitle' : 'addresses.form.newTitle')}
      footer={footer}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
    >
      <PinField
        label={t('addresses.form.pin')}
        value={pointField.value}
        defaultPoint={destination.point}
        error={pointState.error?.message}
        onChange={pointField.onChange}
      />
      <FormField
        form={form}
        name="line"
        label={t('addresses.form.line')}
        placeholder={t('addresses.form.linePlaceholder')}
        icon="business-outline"
        autoComplete="street-address"
      />
      <FormField
        form={form}
        name="notes"
        label={t('addresses.form.notes')}
        placeholder={t('addresses.form.notesPlaceholder')}
        icon="chatbox-outline"
      />
      <FormField
        form={form}
        name="label"
        label={t('addresses.form.label')}
        placeholder={t('addresses.form.labelPlaceholder')}
        icon="bookmark-outline"
      />
      <PresetLabelChips form={form} />
    </Sheet>
  );
}
