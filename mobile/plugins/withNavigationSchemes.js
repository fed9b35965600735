const { withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');
const routeUrlTemplates = require('../src/services/linking/routeUrlTemplates.json');

function listSchemes(platform) {
  return Object.values(routeUrlTemplates[platform]).map((template) => template.split(':')[0]);
}

function withAndroidQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const queries = manifest.queries ?? [];
    // Prebuild without --clean passes the manifest of the previous run.
    const declaredSchemes = queries
      .flatMap((query) => query.intent ?? [])
      .map((intent) => intent.data?.[0].$['android:scheme']);
    const intent = listSchemes('android')
      .filter((scheme) => !declaredSchemes.includes(scheme))
      .map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }));
    if (intent.length > 0) manifest.queries = [...queries, { intent }];
    return manifestConfig;
  });
}

function withIosQueries(config) {
  return withInfoPlist(config, (plistConfig) => {
    const declaredSchemes = plistConfig.modResults.LSApplicationQueriesSchemes ?? [];
    plistConfig.modResults.LSApplicationQueriesSchemes = [
      ...new Set([...declaredSchemes, ...listSchemes('ios')]),
    ];
    return plistConfig;
  });
}

/** Both platforms answer `canOpenURL` only for the schemes that the build declares. */
module.exports = (config) => withPlugins(config, [withAndroidQueries, withIosQueries]);
