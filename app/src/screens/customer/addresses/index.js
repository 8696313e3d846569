export const addressScreens = {};
