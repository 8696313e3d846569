import { useTranslation } from 'react-i18next';

import CityChooser from '../../../components/addresses/CityChooser';
import BrandScreen from '../../../components/brand/BrandScreen';
import Button from '../../../components/controls/Button';
import { useUser } from '../../../hooks/account/useAccount';

/** The first run. It offers sign-in because riders, store operators and admins need no city. */
export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <BrandScreen
      title={t('addresses.city.welcomeTitle')}
      message={t('addresses.city.welcomeMessage')}
      footer={
        <Button
          compact
          variant="text"
          label={t(user ? 'settings.title' : 'common.signIn')}
          onPress={() => navigation.navigate(user ? 'Settings' : 'SignIn')}
        />
      }
    >
      <CityChooser matchOnMount />
    </BrandScreen>
  );
}
