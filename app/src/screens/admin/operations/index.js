export const operationsScreens = {};
