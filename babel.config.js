/** Release builds refuse plain HTTP, so any other address would ship an app that reaches no server. */
function requireHttpsApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https:\/\/[^\s/]+\S*$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address in a release build, but is "${apiUrl}".`,
    );
  }
}

module.exports = api => {
  const isPhoneRelease = api.caller(
    caller =>
      caller?.isDev === false && ['android', 'ios'].includes(caller.platform),
  );
  if (isPhoneRelease) {
    requireHttpsApiUrl();
  }
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's migrations are .sql files, bundled as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
