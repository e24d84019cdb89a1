import * as z from 'zod/mini';

import { countCodePoints } from '@/utils/text';
import { createTextSchema } from '@/utils/validation';

export const DISPLAY_NAME_MAX_LENGTH = 40;
const PASSWORD_MIN_LENGTH = 8;
const EMAIL_CODE_LENGTH = 6;

export const PASSWORD_RULE = `Use at least ${PASSWORD_MIN_LENGTH} characters.`;

export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase()),
  // The server validates in full; zod's default pattern would reject internationalized domains.
  z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, error: 'Enter an email address like name@example.com.' }),
);

export const displayNameSchema = createTextSchema({
  minLength: 1,
  maxLength: DISPLAY_NAME_MAX_LENGTH,
  tooShortMessage: 'Enter your name.',
});

export const newPasswordSchema = z
  .string()
  .check(z.refine((password) => countCodePoints(password) >= PASSWORD_MIN_LENGTH, PASSWORD_RULE));

export const emailCodeSchema = z.string().check(
  z.overwrite((code) => code.normalize('NFKC').replace(/\D/g, '')),
  z.length(EMAIL_CODE_LENGTH, `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`),
);
