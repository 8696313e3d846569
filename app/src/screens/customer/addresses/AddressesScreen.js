import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AddressCard from '../../../components/addresses/AddressCard';
import AddressEditorSheet from '../../../components/addresses/AddressEditorSheet';
import AddressMap from '../../../components/addresses/AddressMap';
import Button from '../../../components/controls/Button';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import SignInPrompt from '../../../components/states/SignInPrompt';
import { useUser } from '../../../hooks/account/useAccount';
import { useAddresses } from '../../../hooks/addresses/useAddresses';

export default function AddressesScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const addressesQuery = useAddresses();
  const [editorProps, setEditorProps] = useState(null);
  const closeEditor = () => setEditorProps(null);

  if (!user) {
    return (
      <Screen title={t('addresses.title')}>
        <SignInPrompt illustration="house" message={t('addresses.empty.message')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('addresses.title')}
      footer={<Button icon="add" label={t('addresses.add')} onPress={() => setEditorProps({})} />}
    >
      <QueryList
        query={addressesQuery}
        header={addressesQuery.data?.length > 0 ? <AddressMap addresses={addressesQuery.data} /> : null}
        skeleton={<RowsSkeleton rowCount={3} />}
        emptyState={
          <EmptyState
            illustration="house"
            title={t('addresses.empty.title')}
            message={t('addresses.empty.message')}
          />
        }
        renderItem={({ item: address }) => (
          <AddressCard
            address={address}
            endIcon="create-outline"
            onPress={() => setEditorProps({ address })}
          />
        )}
      />
      {editorProps && <AddressEditorSheet {...editorProps} onSave={closeEditor} onClose={closeEditor} />}
    </Screen>
  );
}
