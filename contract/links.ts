import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

function parsePhone(text: string) {
  const phone = parsePhoneNumberFromString(text.trim(), { defaultCountry: 'US', extract: false });
  return phone?.isPossible() ? phone : undefined;
}

/** A phone number as +15185550100, or null if the text is not one. */
export const toE164 = (text: string): string | null => parsePhone(text)?.number ?? null;

/** A phone number as people read it. Text that is not a number comes back unchanged. */
export function displayPhone(text: string): string {
  const phone = parsePhone(text);
  if (!phone) return text;
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
}

const websiteSchema = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });

export const isWebsite = (text: string): boolean => websiteSchema.safeParse(text).success;
