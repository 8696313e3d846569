export const partnerScreens = {};
