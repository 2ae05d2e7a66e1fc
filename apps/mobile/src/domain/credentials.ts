/** Checks of what is typed into the account forms. Each returns the user's message, or true. */
import { LinkRequestSchema } from '../api/generated/schemas.gen';

const { email: emailSchema, password: passwordSchema } = LinkRequestSchema.properties;

export const MIN_PASSWORD_LENGTH: number = passwordSchema.minLength;
export const CODE_LENGTH = 6;
export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Reads "123456", "123 456" or a pasted "Your code is 123456". */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function validateEmail(text: string): string | true {
  const email = normalizeEmail(text);
  const isValid = email.length <= emailSchema.maxLength && /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
  return isValid || INVALID_EMAIL_MESSAGE;
}

export function validatePassword(password: string): string | true {
  if (password === '') return 'Enter your password.';
  const { maxLength } = passwordSchema;
  return [...password].length <= maxLength || `Use at most ${maxLength} characters.`;
}

export function validateNewPassword(password: string): string | true {
  const isTooShort = [...password].length < MIN_PASSWORD_LENGTH;
  return isTooShort
    ? `Use at least ${MIN_PASSWORD_LENGTH} characters.`
    : validatePassword(password);
}

export function validateCode(code: string): string | true {
  return code.length === CODE_LENGTH || `Enter the ${CODE_LENGTH} digits from the email.`;
}
