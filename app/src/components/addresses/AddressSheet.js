import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddresses } from '../../hooks/addresses/useAddresses';
import Button from '../controls/Button';
import Sheet from '../overlays/Sheet';
import QueryView from '../states/QueryView';
import RowsSkeleton from '../states/RowsSkeleton';
import Notice from '../ui/Notice';
import AddressCard from './AddressCard';
import AddressEditorSheet from './AddressEditorSheet';

/** Chooses a saved address or adds one. Either way it closes, then passes the address to `onSelect`. */
export default function AddressSheet({ title, selectedId, onSelect, onClose, children }) {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();
  const [isAdding, setIsAdding] = useState(false);

  function selectAddress(address) {
    onClose();
    onSelect(address);
  }

  function renderAddress(address) {
    const isSelected = address.id === selectedId;
    return (
      <AddressCard
        key={address.id}
        role="radio"
        aria-checked={isSelected}
        address={address}
        endIcon={isSelected ? 'radio-button-on' : 'radio-button-off'}
        isSelected={isSelected}
        disabled={!address.city.active}
        onPress={() => selectAddress(address)}
      />
    );
  }

  return (
    <Sheet
      title={title}
      footer={<Button icon="add" label={t('addresses.add')} onPress={() => setIsAdding(true)} />}
      onClose={onClose}
    >
      <QueryView query={addressesQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {(addresses) =>
          addresses.length > 0 ? (
            addresses.map(renderAddress)
          ) : (
            <Notice tone="secondary" art="house" message={t('addresses.empty.message')} />
          )
        }
      </QueryView>
      {children}
      {isAdding && <AddressEditorSheet onSave={selectAddress} onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
}
