import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDestination } from '../../hooks/addresses/useDestination';
import { useConfig } from '../../hooks/core/useConfig';
import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import ChoiceTile from '../controls/ChoiceTile';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Row from '../ui/Row';

/** The customer's part of the Account tab. For a guest, `user` is null and only the city is offered. */
export default function CustomerLinks({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTranslation } = useFormat();
  const { city } = useDestination();
  const hasPaymentGateway = useConfig().data?.payMethods.includes('card');

  return (
    <>
      {user && (
        <Row align="stretch">
          <ChoiceTile
            role="button"
            art="moneyBag"
            label={t('account.wallet')}
            onPress={() => navigation.navigate('Wallet')}
          />
          <ChoiceTile
            role="button"
            art="heart"
            label={t('account.favorites')}
            onPress={() => navigation.navigate('Favorites')}
          />
          <ChoiceTile
            role="button"
            art="house"
            label={t('addresses.title')}
            onPress={() => navigation.navigate('Addresses')}
          />
        </Row>
      )}
      <RowGroup>
        {user && hasPaymentGateway && (
          <ListRow
            icon="card"
            title={t('account.paymentMethods')}
            subtitle={t('account.paymentMethodsHint')}
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        )}
        {user && (
          <ListRow
            icon="restaurant"
            title={t('account.cuisines.title')}
            subtitle={
              joinDetails(...user.preferredCuisines.map((cuisine) => t(`common.cuisines.${cuisine}`))) ||
              t('account.cuisines.hint')
            }
            onPress={() => navigation.navigate('CuisinePreferences')}
          />
        )}
        <ListRow
          icon="business"
          title={t('account.city')}
          subtitle={getTranslation(city)}
          onPress={() => navigation.navigate('CityPicker')}
        />
      </RowGroup>
    </>
  );
}
