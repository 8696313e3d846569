export const browseScreens = {};
