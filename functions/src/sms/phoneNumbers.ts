import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/mobile';

import { Refusal } from '../core/refusal';

/** Reads a number without a country code as Japanese. Refuses any but a mobile number. */
export function parseMobileNumber(text: string): PhoneNumber {
  const phoneNumber = parsePhoneNumberFromString(text, 'JP');
  if (phoneNumber?.isValid()) return phoneNumber;
  throw new Refusal('phone_number_invalid', 'phoneNumber is not a valid mobile number', {
    field: 'phoneNumber',
  });
}

export function assertAllowedCountry({ country }: PhoneNumber, smsCountries: string[]): void {
  if (country && smsCountries.includes(country)) return;
  throw new Refusal('phone_country_unsupported', `smsCountries lacks country=${country}`, {
    field: 'phoneNumber',
  });
}

/** Enough for a member to recognise their number, and all that the app ever receives of it. */
export function getLastDigits(phoneE164: string): string {
  return phoneE164.slice(-4);
}
