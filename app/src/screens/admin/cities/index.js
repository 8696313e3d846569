export const cityScreens = {};
