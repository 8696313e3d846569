export const settlementScreens = {};
