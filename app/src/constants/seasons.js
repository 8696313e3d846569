export const SEASON_ART = {
  ramadan: { art: 'crescent', tone: 'info' },
  eid: { art: 'balloon', tone: 'success' },
  summer: { art: 'sun', tone: 'warning' },
  winter: { art: 'snowflake', tone: 'info' },
  back_to_school: { art: 'backpack', tone: 'warning' },
  new_year: { art: 'party', tone: 'primary' },
};
