export {
  createEmailSchema,
  createNameSchema,
  createNewPasswordSchema,
  createPasswordSchema,
  EMAIL_INPUT_PROPS,
  MIN_PASSWORD_LENGTH,
} from './credentialFields';
export { usePrivacyLink } from './usePrivacyLink';
