export const adminDealScreens = {};
