import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 11, an app sees the dialler only if its manifest says that it looks for one. */
const withDialler: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const [queries = {}, ...others] = manifest.queries ?? [];
    const intents = (queries.intent ?? []).filter(
      (intent) => intent.data?.[0]?.$['android:scheme'] !== 'tel',
    );
    intents.push({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'tel' } }],
    });
    manifest.queries = [{ ...queries, intent: intents }, ...others];
    return mod;
  });

export default withDialler;
