export const STORAGE_KEYS = {
  token: 'ataba.token',
  unrevokedTokens: 'ataba.unrevokedTokens',
  session: 'ataba.session',
  settings: 'ataba.settings',
  destination: 'ataba.destination',
  cart: 'ataba.cart',
  checkout: 'ataba.checkout',
  chatOutbox: 'ataba.chatOutbox',
  recentSearches: 'ataba.recentSearches',
  adminCity: 'ataba.adminCity',
  queryCache: 'ataba.queryCache',
};
