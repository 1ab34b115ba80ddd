export {
  createEmailSchema,
  createNameSchema,
  createNewPasswordSchema,
  EMAIL_INPUT_PROPS,
  MIN_PASSWORD_LENGTH,
} from './credentialFields';
