/** Validates EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined, { isRelease }: { isRelease: boolean }): string {
  if (value === undefined || !/^https?:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received "${value}"`);
  }
  if (isRelease && !value.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, received "${value}"`);
  }
  return value.replace(/\/$/, '');
}
