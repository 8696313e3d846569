export const storeProfileScreens = {};
