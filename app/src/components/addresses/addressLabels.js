import { i18n } from '../../services/i18n';

export const ICONS_BY_PRESET_LABEL = { home: 'home', work: 'briefcase', family: 'heart' };

/** Returns the key of the preset that `label` spells in either language, or undefined. */
export function findPresetLabel(label) {
  return Object.keys(ICONS_BY_PRESET_LABEL).find((key) =>
    ['en', 'ar'].some((lng) => i18n.t(`addresses.labels.${key}`, { lng }) === label),
  );
}
