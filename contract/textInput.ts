import * as z from 'zod';

/** Converts full-width digits to ASCII and removes the spaces and dashes that group them. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\s\-‐‑‒–—―−ー]/g, '');
}

/** A schema for exactly `digitCount` digits, in any form that `normalizeDigits` accepts. */
export function createDigitsSchema(digitCount: number): z.ZodString {
  return z
    .string()
    .max(64)
    .overwrite(normalizeDigits)
    .regex(new RegExp(`^\\d{${digitCount}}$`));
}

export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email());

export const MIN_PASSWORD_LENGTH = 8;
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(128);
