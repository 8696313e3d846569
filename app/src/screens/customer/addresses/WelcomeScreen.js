import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CityList from '../../../components/addresses/CityList';
import CityMatchButton from '../../../components/addresses/CityMatchButton';
import BrandScreen from '../../../components/brand/BrandScreen';
import Chip from '../../../components/controls/Chip';
import { useUser } from '../../../hooks/account/useAccount';
import { useCities } from '../../../hooks/addresses/useCities';

/** The first run. It offers sign-in because riders, store operators and admins need no city. */
export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const isFocused = useIsFocused();
  const hasCities = useCities().data?.length > 0;

  const accountChip = user ? (
    <Chip
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  ) : (
    <Chip icon="person-outline" label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
  );

  return (
    <BrandScreen
      title={hasCities ? t('addresses.city.welcomeTitle') : null}
      message={t('addresses.city.welcomeMessage')}
      startAction={accountChip}
      // A match replaces this navigator, so remounting drops one that would interrupt sign-in.
      footer={hasCities && <CityMatchButton key={isFocused} isAutomatic={isFocused} />}
    >
      <CityList />
    </BrandScreen>
  );
}
