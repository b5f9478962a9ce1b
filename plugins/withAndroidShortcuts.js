const path = require('node:path');

const { AndroidConfig, XML, withAndroidManifest, withDangerousMod, withStringsXml } = require('expo/config-plugins');

const { topics } = require('../src/i18n/locales/en/checks.json');

const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const METADATA_NAME = 'android.app.shortcuts';

function buildIntent({ android }, attributes) {
  return {
    'android:action': 'android.intent.action.VIEW',
    'android:targetPackage': android.package,
    'android:targetClass': `${android.package}.MainActivity`,
    ...attributes,
  };
}

function buildShortcut(config, topic) {
  return {
    $: {
      'android:shortcutId': topic,
      'android:icon': '@mipmap/ic_launcher',
      'android:shortcutShortLabel': `@string/check_${topic}_short`,
      'android:shortcutLongLabel': `@string/check_${topic}_long`,
    },
    intent: { $: buildIntent(config, { 'android:data': `${config.scheme}://check?topic=${topic}` }) },
    'capability-binding': {
      $: { 'android:key': CAPABILITY },
      'parameter-binding': { $: { 'android:key': 'feature', 'android:value': `@array/check_${topic}_synonyms` } },
    },
  };
}

/** Assistant fills `topic` with the id of the shortcut that matched, or else with the spoken words. */
function buildCapability(config) {
  return {
    $: { 'android:name': CAPABILITY },
    intent: {
      $: buildIntent(config),
      'url-template': { $: { 'android:value': `${config.scheme}://check?speak=true{&topic}` } },
      parameter: { $: { 'android:name': 'feature', 'android:key': 'topic' } },
    },
  };
}

function buildSynonyms([topic, { title, shortLabel }]) {
  return {
    $: { name: `check_${topic}_synonyms` },
    item: [...new Set([topic, shortLabel, title].map((text) => text.toLowerCase()))],
  };
}

function withShortcutResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      const shortcuts = {
        $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
        capability: buildCapability(config),
        shortcut: Object.keys(topics).map((topic) => buildShortcut(config, topic)),
      };
      const resources = { 'string-array': Object.entries(topics).map(buildSynonyms) };
      await XML.writeXMLAsync({ path: path.join(resourceDirectory, 'xml/shortcuts.xml'), xml: { shortcuts } });
      await XML.writeXMLAsync({ path: path.join(resourceDirectory, 'values/check_synonyms.xml'), xml: { resources } });
      return modConfig;
    },
  ]);
}

function withShortcutLabels(config) {
  return withStringsXml(config, (modConfig) => {
    const items = Object.entries(topics).flatMap(([topic, { title, shortLabel }]) => [
      AndroidConfig.Resources.buildResourceItem({ name: `check_${topic}_short`, value: shortLabel }),
      AndroidConfig.Resources.buildResourceItem({ name: `check_${topic}_long`, value: title }),
    ]);
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

function withShortcutMetadata(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== METADATA_NAME),
      { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });
}

/** Adds one static launcher shortcut for each check, and binds them to an App Actions capability. */
module.exports = function withAndroidShortcuts(config) {
  return withShortcutMetadata(withShortcutLabels(withShortcutResources(config)));
};
