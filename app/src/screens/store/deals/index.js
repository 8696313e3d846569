export const storeDealScreens = {};
