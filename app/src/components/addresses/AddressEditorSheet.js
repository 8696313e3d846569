import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddresses, useDeleteAddress, useSaveAddress } from '../../hooks/addresses/useAddresses';
import { useAddressLabels } from '../../hooks/addresses/useAddressLabels';
import { useDestination } from '../../hooks/addresses/useDestination';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { requestConfirmation } from '../../state/overlayStore';
import Button from '../controls/Button';
import Chip from '../controls/Chip';
import FieldError from '../forms/FieldError';
import FormField from '../forms/FormField';
import PinField from '../maps/PinField';
import Sheet from '../overlays/Sheet';
import Row from '../ui/Row';

function PresetLabelChips({ form }) {
  const { presets, describeLabel } = useAddressLabels();
  const selectedKey = describeLabel(useWatch({ control: form.control, name: 'label' })).key;
  return (
    <Row wrap>
      {presets.map(({ key, icon, text }) => (
        <Chip
          key={key}
          icon={icon}
          label={text}
          selected={key === selectedKey}
          onPress={() => form.setValue('label', text, { shouldDirty: true, shouldValidate: true })}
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
      title: t('addresses.delete.title'),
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
  const { presets, describeLabel } = useAddressLabels();
  const usedKeys = (useAddresses().data ?? []).map(({ label }) => describeLabel(label).key);
  const unusedPreset = presets.find(({ key }) => !usedKeys.includes(key));
  const form = useApiForm({
    schemaName: 'AddressInput',
    defaultValues: {
      point: address ? { lat: address.lat, lng: address.lng } : null,
      line: address?.line ?? '',
      notes: address?.notes ?? '',
      label: address ? describeLabel(address.label).text : (unusedPreset?.text ?? ''),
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
