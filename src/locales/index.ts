export { createFormatter, type Formatter } from './format';
export { LocaleProvider, useTranslation } from './LocaleProvider';
export * from './translate';
export { useDeviceCalendar } from './useDeviceCalendar';
