export const catalogScreens = {};
