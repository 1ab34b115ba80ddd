export { PushPermissionBanner } from './PushPermissionBanner';
export { PushSession } from './PushSession';
export { SirenWarning } from './SirenWarning';
export { TestAlertButton, TestAlertRow } from './TestAlert';
