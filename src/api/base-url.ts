type Build = { isWeb: boolean; isRelease: boolean };

// Matched by hand because React Native's URL class does not parse hosts as browsers do.
const ADDRESS = /^(https?):\/\/([\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?(?:\/[^\s?#\\]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/**
 * The address under which the app makes its calls, or null if it has none that it may use.
 * A release build takes plain http only on loopback, so that a ZIP never travels in the clear.
 */
export function baseUrlFor(setting: unknown, { isWeb, isRelease }: Build): string | null {
  const address = typeof setting === 'string' ? setting.trim() : '';
  if (!address) return isWeb ? '/api' : null;

  const [, scheme, host] = ADDRESS.exec(address) ?? [];
  if (!scheme || !host) return null;
  if (isRelease && scheme.toLowerCase() === 'http' && !LOOPBACK.test(host)) return null;
  return address.replace(/\/+$/, '');
}
