import deAccount from './de/account.json';
import deAlerts from './de/alerts.json';
import deAnalytics from './de/analytics.json';
import deCommon from './de/common.json';
import deErrors from './de/errors.json';
import deFleet from './de/fleet.json';
import deGift from './de/gift.json';
import deInvites from './de/invites.json';
import deLinkSticker from './de/linkSticker.json';
import deNotifications from './de/notifications.json';
import deOrders from './de/orders.json';
import dePageTheme from './de/pageTheme.json';
import dePlans from './de/plans.json';
import dePreferences from './de/preferences.json';
import deQuickReplies from './de/quickReplies.json';
import deRecipients from './de/recipients.json';
import deSettings from './de/settings.json';
import deSystem from './de/system.json';
import deVehicles from './de/vehicles.json';
import deWelcome from './de/welcome.json';
import enAccount from './en/account.json';
import enAlerts from './en/alerts.json';
import enAnalytics from './en/analytics.json';
import enCommon from './en/common.json';
import enErrors from './en/errors.json';
import enFleet from './en/fleet.json';
import enGift from './en/gift.json';
import enInvites from './en/invites.json';
import enLinkSticker from './en/linkSticker.json';
import enNotifications from './en/notifications.json';
import enOrders from './en/orders.json';
import enPageTheme from './en/pageTheme.json';
import enPlans from './en/plans.json';
import enPreferences from './en/preferences.json';
import enQuickReplies from './en/quickReplies.json';
import enRecipients from './en/recipients.json';
import enSettings from './en/settings.json';
import enSystem from './en/system.json';
import enVehicles from './en/vehicles.json';
import enWelcome from './en/welcome.json';
import esAccount from './es/account.json';
import esAlerts from './es/alerts.json';
import esAnalytics from './es/analytics.json';
import esCommon from './es/common.json';
import esErrors from './es/errors.json';
import esFleet from './es/fleet.json';
import esGift from './es/gift.json';
import esInvites from './es/invites.json';
import esLinkSticker from './es/linkSticker.json';
import esNotifications from './es/notifications.json';
import esOrders from './es/orders.json';
import esPageTheme from './es/pageTheme.json';
import esPlans from './es/plans.json';
import esPreferences from './es/preferences.json';
import esQuickReplies from './es/quickReplies.json';
import esRecipients from './es/recipients.json';
import esSettings from './es/settings.json';
import esSystem from './es/system.json';
import esVehicles from './es/vehicles.json';
import esWelcome from './es/welcome.json';
import frAccount from './fr/account.json';
import frAlerts from './fr/alerts.json';
import frAnalytics from './fr/analytics.json';
import frCommon from './fr/common.json';
import frErrors from './fr/errors.json';
import frFleet from './fr/fleet.json';
import frGift from './fr/gift.json';
import frInvites from './fr/invites.json';
import frLinkSticker from './fr/linkSticker.json';
import frNotifications from './fr/notifications.json';
import frOrders from './fr/orders.json';
import frPageTheme from './fr/pageTheme.json';
import frPlans from './fr/plans.json';
import frPreferences from './fr/preferences.json';
import frQuickReplies from './fr/quickReplies.json';
import frRecipients from './fr/recipients.json';
import frSettings from './fr/settings.json';
import frSystem from './fr/system.json';
import frVehicles from './fr/vehicles.json';
import frWelcome from './fr/welcome.json';

export const messages = {
  en: {
    account: enAccount,
    alerts: enAlerts,
    analytics: enAnalytics,
    common: enCommon,
    errors: enErrors,
    fleet: enFleet,
    gift: enGift,
    invites: enInvites,
    linkSticker: enLinkSticker,
    notifications: enNotifications,
    orders: enOrders,
    pageTheme: enPageTheme,
    plans: enPlans,
    preferences: enPreferences,
    quickReplies: enQuickReplies,
    recipients: enRecipients,
    settings: enSettings,
    system: enSystem,
    vehicles: enVehicles,
    welcome: enWelcome,
  },
  es: {
    account: esAccount,
    alerts: esAlerts,
    analytics: esAnalytics,
    common: esCommon,
    errors: esErrors,
    fleet: esFleet,
    gift: esGift,
    invites: esInvites,
    linkSticker: esLinkSticker,
    notifications: esNotifications,
    orders: esOrders,
    pageTheme: esPageTheme,
    plans: esPlans,
    preferences: esPreferences,
    quickReplies: esQuickReplies,
    recipients: esRecipients,
    settings: esSettings,
    system: esSystem,
    vehicles: esVehicles,
    welcome: esWelcome,
  },
  de: {
    account: deAccount,
    alerts: deAlerts,
    analytics: deAnalytics,
    common: deCommon,
    errors: deErrors,
    fleet: deFleet,
    gift: deGift,
    invites: deInvites,
    linkSticker: deLinkSticker,
    notifications: deNotifications,
    orders: deOrders,
    pageTheme: dePageTheme,
    plans: dePlans,
    preferences: dePreferences,
    quickReplies: deQuickReplies,
    recipients: deRecipients,
    settings: deSettings,
    system: deSystem,
    vehicles: deVehicles,
    welcome: deWelcome,
  },
  fr: {
    account: frAccount,
    alerts: frAlerts,
    analytics: frAnalytics,
    common: frCommon,
    errors: frErrors,
    fleet: frFleet,
    gift: frGift,
    invites: frInvites,
    linkSticker: frLinkSticker,
    notifications: frNotifications,
    orders: frOrders,
    pageTheme: frPageTheme,
    plans: frPlans,
    preferences: frPreferences,
    quickReplies: frQuickReplies,
    recipients: frRecipients,
    settings: frSettings,
    system: frSystem,
    vehicles: frVehicles,
    welcome: frWelcome,
  },
};
