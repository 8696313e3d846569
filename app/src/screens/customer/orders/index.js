export const customerOrderScreens = {};
