const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The widget library serves its rendered notes through a provider that any app can read. This closes
 * the provider, and the app grants the launcher access before it draws.
 */
module.exports = function withPrivateWidgetImages(config) {
  return withAndroidManifest(config, (modConfig) => {
    const name = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    application.provider = [
      ...(application.provider ?? []).filter((provider) => provider.$['android:name'] !== name),
      {
        $: {
          'android:name': name,
          'android:authorities': '${applicationId}.rnwidget.imageprovider',
          'android:exported': 'false',
          'android:grantUriPermissions': 'true',
          'tools:replace': 'android:exported',
        },
      },
    ];
    return modConfig;
  });
};
