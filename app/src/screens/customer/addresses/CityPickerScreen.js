import { useTranslation } from 'react-i18next';

import CityChooser from '../../../components/addresses/CityChooser';
import Screen from '../../../components/layout/Screen';

export default function CityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('addresses.city.title')} scroll>
      <CityChooser onChoose={() => navigation.goBack()} />
    </Screen>
  );
}
