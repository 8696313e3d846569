import { useTranslation } from 'react-i18next';

const ICONS_BY_PRESET_KEY = { home: 'home', work: 'briefcase', family: 'heart' };

/**
 * Returns the preset labels, each `{ key, icon, text }`, and `describeLabel(label)`, which gives the same fields for
 * a saved label. A preset that was saved in the other language is translated.
 */
export function useAddressLabels() {
  const { t } = useTranslation();
  const presets = Object.entries(ICONS_BY_PRESET_KEY).map(([key, icon]) => ({
    key,
    icon,
    text: t(`addresses.labels.${key}`),
  }));

  function describeLabel(label) {
    const preset = presets.find(({ key }) =>
      ['en', 'ar'].some((lng) => t(`addresses.labels.${key}`, { lng }) === label),
    );
    return preset ?? { key: null, icon: 'location', text: label };
  }

  return { presets, describeLabel };
}
