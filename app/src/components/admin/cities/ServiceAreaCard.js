import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormCard from '../../editors/FormCard';
import FormField from '../../forms/FormField';
import PinField from '../../maps/PinField';

/** The `center` and `radiusKm` fields of the city editor. The map opens at the time zone's main city. */
export default function ServiceAreaCard({ form, country }) {
  const { t } = useTranslation();
  const [radiusText, timeZoneId] = useWatch({ control: form.control, name: ['radiusKm', 'timeZone'] });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'center', rules: { required: t('common.map.setPin') } });
  const timeZone = country.timeZones.find(({ id }) => id === timeZoneId) ?? country.timeZones[0];
  const { minimum, maximum } = form.rulesByField.radiusKm;

  return (
    <FormCard
      icon="map"
      tone="info"
      title={t('cities.editor.area.title')}
      hint={t('cities.editor.area.subtitle')}
    >
      <PinField
        label={t('cities.editor.center')}
        markerKind="city"
        value={value}
        defaultPoint={timeZone.center}
        radiusKm={Math.min(maximum, Math.max(minimum, Number(radiusText) || minimum))}
        error={fieldState.error?.message}
        onChange={onChange}
      />
      <FormField
        form={form}
        name="radiusKm"
        label={t('cities.editor.radiusKm')}
        suffix={t('cities.editor.kilometerUnit')}
      />
    </FormCard>
  );
}
