import path from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The part of the root's config that applies at run time, plus the web platform. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = exp;
  return {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    extra,
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single' },
  };
}
