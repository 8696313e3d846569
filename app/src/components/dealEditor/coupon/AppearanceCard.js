import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SEASON_ART } from '../../../constants/seasons';
import { radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import Touchable from '../../controls/Touchable';
import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';
import Art from '../../ui/Art';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

/** The titles, of which one is required, and the optional season. Pressing the selected season clears it. */
export default function AppearanceCard({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <Row wrap align="stretch">
        {Object.entries(SEASON_ART).map(([value, { art }]) => {
          const isSelected = season.value === value;
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-checked={isSelected}
              style={[styles.season, isSelected && styles.selectedSeason]}
              onPress={() => season.onChange(isSelected ? null : value)}
            >
              <Art name={art} size={32} />
              <Text variant="caption" color={isSelected ? 'primary' : 'secondary'} align="center">
                {t(`deals.seasons.${value}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FormCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  season: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  selectedSeason: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
