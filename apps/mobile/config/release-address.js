/**
 * Session tokens and positions travel to the API, so a release build must reach it over HTTPS.
 * Plain JavaScript, because the bundler's configuration and the app both run it.
 * @param {string | undefined} address
 */
exports.requireReleaseAddress = (address) => {
  if (!/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/.test(address ?? '')) {
    throw new Error("A release build needs the API's https:// address in EXPO_PUBLIC_API_URL.");
  }
};
