import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/controls/Button';
import Chip from '../../../components/controls/Chip';
import IntroCard from '../../../components/layout/IntroCard';
import Screen from '../../../components/layout/Screen';
import Art from '../../../components/ui/Art';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { CUISINES_BY_STORE_TYPE } from '../../../constants/storeCuisines';
import { useUser } from '../../../hooks/account/useAccount';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { ALL_CUISINES } from '../../../utils/browse/filters';
import { toggleElement } from '../../../utils/lists';

const FOOD_CUISINES = CUISINES_BY_STORE_TYPE.restaurant;

const GROUPS = [
  { key: 'food', art: 'burger', cuisines: FOOD_CUISINES },
  {
    key: 'shopping',
    art: 'shoppingBags',
    cuisines: ALL_CUISINES.filter((cuisine) => !FOOD_CUISINES.includes(cuisine)),
  },
];

export default function CuisinePreferencesScreen() {
  const { t } = useTranslation();
  const { form, saveProfile } = useProfileForm({ preferredCuisines: useUser().preferredCuisines });
  const {
    field: { value: selectedCuisines, onChange },
  } = useController({ control: form.control, name: 'preferredCuisines' });

  const toggleCuisine = (cuisine) => onChange(toggleElement(selectedCuisines, cuisine));

  return (
    <Screen
      title={t('account.cuisines.title')}
      scroll
      footer={
        <Button
          label={t('common.save')}
          value={t('account.cuisines.selectedCount', { count: selectedCuisines.length })}
          loading={form.isSubmitting}
          onPress={saveProfile}
        />
      }
    >
      <IntroCard art="cooking" title={t('account.cuisines.hint')} message={t('account.cuisines.message')} />
      {GROUPS.map(({ key, art, cuisines }) => (
        <Card key={key}>
          <Row>
            <Art name={art} size={28} />
            <Text role="heading" variant="subtitle" grow>
              {t(`account.cuisines.groups.${key}`)}
            </Text>
          </Row>
          <Row wrap>
            {cuisines.map((cuisine) => (
              <Chip
                key={cuisine}
                role="checkbox"
                label={t(`common.cuisines.${cuisine}`)}
                selected={selectedCuisines.includes(cuisine)}
                onPress={() => toggleCuisine(cuisine)}
              />
            ))}
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
