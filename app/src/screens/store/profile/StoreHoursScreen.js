import { useTranslation } from 'react-i18next';

import OverridesField from '../../../components/storeProfile/hours/OverridesField';
import WeeklyHoursField from '../../../components/storeProfile/hours/WeeklyHoursField';
import StoreEditorFrame from '../../../components/storeProfile/StoreEditorFrame';
import SectionTitle from '../../../components/ui/SectionTitle';
import Text from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/core/useFormat';
import { useApiForm } from '../../../hooks/forms/useApiForm';

export default function StoreHoursScreen({ route }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { city, hours, hoursOverrides } = route.params.store;
  const form = useApiForm({ schemaName: 'OwnStoreUpdate', defaultValues: { hours, hoursOverrides } });

  return (
    <StoreEditorFrame title={t('storeProfile.hours.title')} form={form}>
      <Text color="hint">{t('storeProfile.hours.localTime', { city: getTranslation(city) })}</Text>
      <WeeklyHoursField form={form} />
      <SectionTitle title={t('storeProfile.overrides.title')} />
      <OverridesField form={form} timeZone={city.timeZone} />
    </StoreEditorFrame>
  );
}
