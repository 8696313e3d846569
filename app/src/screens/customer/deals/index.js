export const customerDealScreens = {};
