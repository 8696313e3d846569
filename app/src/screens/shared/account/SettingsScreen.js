import { useTranslation } from 'react-i18next';

import OptionRow from '../../../components/controls/OptionRow';
import SelectField from '../../../components/forms/SelectField';
import Screen from '../../../components/layout/Screen';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import { useSettingsStore } from '../../../state/settingsStore';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { language, theme, setLanguage, setTheme } = useSettingsStore();
  const themeOptions = ['system', 'light', 'dark'].map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));

  return (
    <Screen title={t('settings.title')} scroll>
      <Card gap="xs">
        <Text variant="subtitle">{t('settings.language')}</Text>
        {['en', 'ar'].map((code) => (
          <OptionRow
            key={code}
            label={t(`settings.languages.${code}`)}
            checked={code === language}
            onPress={() => setLanguage(code)}
          />
        ))}
      </Card>
      <SelectField label={t('settings.theme')} options={themeOptions} value={theme} onChange={setTheme} />
    </Screen>
  );
}
