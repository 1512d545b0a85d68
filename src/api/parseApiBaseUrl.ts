/** Validates the configured API address and removes its trailing slash. */
export function parseApiBaseUrl(value: unknown, options: { isHttpAllowed: boolean }): string {
  const pattern = options.isHttpAllowed ? /^https?:\/\/[^/\s]\S*$/ : /^https:\/\/[^/\s]\S*$/;
  if (typeof value !== 'string' || !pattern.test(value)) {
    const scheme = options.isHttpAllowed ? 'an http:// or https://' : 'an https://';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${scheme} address, but is "${value ?? ''}".`);
  }
  return value.replace(/\/+$/, '');
}
