import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/account/useAccount';
import { useCityMatch } from '../../hooks/addresses/useCityMatch';
import { useFormat } from '../../hooks/core/useFormat';
import { useDestinationStore } from '../../state/destinationStore';
import Button from '../controls/Button';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Sheet from '../overlays/Sheet';
import AddressSheet from './AddressSheet';
import CityMatchNotice from './CityMatchNotice';

/** Changes the destination to a saved address, the device's location or another city. */
export default function DestinationSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTranslation } = useFormat();
  const user = useUser();
  const { city, address, selectAddress } = useDestinationStore();
  const cityMatch = useCityMatch(onClose);

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  const otherDestinations = (
    <>
      <RowGroup>
        <ListRow
          icon="navigate"
          tone="info"
          title={t('common.map.useMyLocation')}
          subtitle={t(cityMatch.isPending ? 'addresses.city.locating' : 'addresses.city.locateHint')}
          onPress={cityMatch.matchCity}
        />
        <ListRow
          icon="business"
          tone="info"
          title={t('addresses.city.change')}
          subtitle={getTranslation(city)}
          onPress={() => openScreen('CityPicker')}
        />
      </RowGroup>
      <CityMatchNotice errorCode={cityMatch.error?.code} />
    </>
  );

  if (!user) {
    return (
      <Sheet
        title={t('addresses.deliverTo')}
        footer={<Button label={t('addresses.signInToSave')} onPress={() => openScreen('SignIn')} />}
        onClose={onClose}
      >
        {otherDestinations}
      </Sheet>
    );
  }
  return (
    <AddressSheet
      title={t('addresses.deliverTo')}
      selectedId={address?.id}
      onSelect={selectAddress}
      onClose={onClose}
    >
      {otherDestinations}
    </AddressSheet>
  );
}
