import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SEASON_ART } from '../../../constants/seasons';
import ArtSelector from '../../controls/ArtSelector';
import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';
import Text from '../../ui/Text';

/** The titles, of which one is required, and the optional season. Pressing the selected season clears it. */
export default function AppearanceCard({ form }) {
  const { t } = useTranslation();
  const titleAr = useWatch({ control: form.control, name: 'titleAr' });
  const { field: season } = useController({ control: form.control, name: 'season' });

  return (
    <FormCard icon="color-palette" tone="warning" title={t('dealEditor.appearance')}>
      <FormField
        form={form}
        name="titleEn"
        rule={{ required: titleAr.trim() === '' }}
        label={t('dealEditor.fields.titleEn')}
        direction="ltr"
      />
      <FormField form={form} name="titleAr" label={t('dealEditor.fields.titleAr')} direction="rtl" />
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
