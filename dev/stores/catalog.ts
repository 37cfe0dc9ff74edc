export const DEV_PRODUCT_IDS = { monthly: 'pacelight.pro.monthly', yearly: 'pacelight.pro.yearly' };

export const DEV_PLANS = [
  { id: DEV_PRODUCT_IDS.monthly, displayPrice: '$7.99', periodDayCount: 30, trialDayCount: null },
  { id: DEV_PRODUCT_IDS.yearly, displayPrice: '$59.99', periodDayCount: 365, trialDayCount: 7 },
];
