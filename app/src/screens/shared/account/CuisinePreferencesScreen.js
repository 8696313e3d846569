import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/controls/Button';
import ChoiceTile from '../../../components/controls/ChoiceTile';
import IntroCard from '../../../components/layout/IntroCard';
import Screen from '../../../components/layout/Screen';
import Section from '../../../components/layout/Section';
import TileGrid from '../../../components/layout/TileGrid';
import { CUISINE_ART } from '../../../constants/art';
import { CUISINES_BY_STORE_TYPE } from '../../../constants/storeCuisines';
import { useUser } from '../../../hooks/account/useAccount';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { ALL_CUISINES } from '../../../utils/browse/filters';
import { toggleElement } from '../../../utils/lists';

const FOOD_CUISINES = CUISINES_BY_STORE_TYPE.restaurant;

const CUISINES_BY_GROUP = {
  food: FOOD_CUISINES,
  shopping: ALL_CUISINES.filter((cuisine) => !FOOD_CUISINES.includes(cuisine)),
};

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
      {Object.entries(CUISINES_BY_GROUP).map(([groupName, cuisines]) => (
        <Section key={groupName} title={t(`account.cuisines.groups.${groupName}`)}>
          <TileGrid>
            {cuisines.map((cuisine) => (
              <ChoiceTile
                key={cuisine}
                role="checkbox"
                art={CUISINE_ART[cuisine]}
                label={t(`common.cuisines.${cuisine}`)}
                selected={selectedCuisines.includes(cuisine)}
                onPress={() => toggleCuisine(cuisine)}
              />
            ))}
          </TileGrid>
        </Section>
      ))}
    </Screen>
  );
}
