import manifest from '../package.json' with { type: 'json' };

export default {
  name: 'Fieldslip',
  slug: 'fieldslip-preview',
  version: manifest.version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../src/assets/icon.png' },
};
