import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SEASON_ART } from '../../../constants/seasons';
import ArtSelector from '../../controls/ArtSelector';
import BilingualFields from '../../editors/BilingualFields';
import FormCard from '../../editors/FormCard';
import Text from '../../ui/Text';

/** The titles, of which one is required, and the optional season. Pressing the selected season clears it. */
export default function AppearanceCard({ form }) {
  const { t } = useTranslation();
  const { field: season } = useController({ control: form.control, name: 'season' });

  return (
    <FormCard icon="color-palette" tone="warning" title={t('dealEditor.appearance')}>
      <BilingualFields form={form} name="title" />
      <Text weight="medium" color="secondary">
        {t('dealEditor.fields.season')}
      </Text>
      <ArtSelector
        isOptional
        label={t('dealEditor.fields.season')}
        options={Object.entries(SEASON_ART).map(([value, { art }]) => ({
          value,
          art,
          label: t(`deals.seasons.${value}`),
        }))}
        value={season.value}
        onChange={season.onChange}
      />
    </FormCard>
  );
}
