export const storeOrderScreens = {};
