import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAddresses } from '../../hooks/addresses/useAddresses';
import { useAddressLabels } from '../../hooks/addresses/useAddressLabels';
import { joinDetails } from '../../utils/text';
import AddressSheet from '../addresses/AddressSheet';
import ListRow from '../data/ListRow';
import FieldError from '../forms/FieldError';

/** The field `name` of the parcel's `form`, whose value is the id of a saved address. */
export default function ParcelAddressRow({ form, name, icon, title, placeholder, validate }) {
  const { t } = useTranslation();
  const { describeLabel } = useAddressLabels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value: addressId, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name,
    rules: { required: t('parcel.addressRequired'), validate },
  });
  const address = useAddresses().data?.find(({ id }) => id === addressId);

  return (
    <>
      <ListRow
        icon={icon}
        title={joinDetails(title, address && describeLabel(address.label).text)}
        subtitle={address?.line ?? placeholder}
        onPress={() => setIsSheetOpen(true)}
      />
      {error && (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      )}
      {isSheetOpen && (
        <AddressSheet
          title={title}
          selectedId={addressId}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
