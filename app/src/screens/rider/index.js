export const riderScreens = {};
