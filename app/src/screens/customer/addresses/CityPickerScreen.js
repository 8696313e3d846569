import { useTranslation } from 'react-i18next';

import CityList from '../../../components/addresses/CityList';
import CityMatchButton from '../../../components/addresses/CityMatchButton';
import IntroCard from '../../../components/layout/IntroCard';
import Screen from '../../../components/layout/Screen';

export default function CityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const goBack = () => navigation.goBack();
  return (
    <Screen title={t('addresses.city.title')} scroll footer={<CityMatchButton onMatch={goBack} />}>
      <IntroCard
        art="map"
        title={t('addresses.city.welcomeTitle')}
        message={t('addresses.city.welcomeMessage')}
      />
      <CityList onChoose={goBack} />
    </Screen>
  );
}
