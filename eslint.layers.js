import { readdirSync } from 'node:fs';
import path from 'node:path';

/**
 * The layers of each directory, highest first, one layer on a line. An entry may import only the entries after it,
 * types included, so no two of them can form a cycle.
 */
const LAYERS_BY_DIRECTORY = {
  server: [
    ['main.ts', 'server.ts'],
    ['admin', 'api', 'pages'],
    ['editing'],
    ['pipeline'],
    ['privacy', 'briefing', 'alerts', 'search', 'check', 'calendar', 'history', 'ads', 'review', 'watchlist'],
    ['events'],
    ['reading', 'topics', 'wording', 'text'],
    ['documents', 'sources', 'market', 'accounts'],
    ['runtime.ts', 'config.ts'],
    ['model'],
    ['platform'],
  ],
  app: [
    ['index.ts', 'start.tsx', 'router.tsx'],
    ['routes'],
    ['features'],
    ['components'],
    ['navigation'],
    ['stores'],
    ['api'],
    ['services.ts'],
    ['ui'],
    ['device'],
    ['i18n', 'brand.ts'],
  ],
  'app/features': [
    ['shell'],
    ['settings', 'onboarding', 'feed', 'market'],
    ['review', 'account', 'offline'],
    ['search', 'check', 'alerts', 'watchlist', 'stock', 'calendar', 'pick-stocks', 'ads'],
    ['event'],
  ],
  'app/components': [
    ['editing', 'report', 'calendar', 'market', 'document'],
    ['event'],
    ['watchlist'],
    ['history'],
    ['company'],
  ],
  dev: [['commands'], ['app', 'stand-ins'], ['sample-market'], ['tooling']],
};

/** `model/` is above `platform/` only so that the platform cannot know the market. It has no dependency itself. */
const MODEL_ZONE = { target: 'server/model', from: 'server/platform', message: 'model/ has no dependency.' };

const NON_SOURCE_DIRECTORIES = ['android', 'assets', 'data', 'dist', 'ios', 'node_modules'];

function assertAllEntriesListed(directory, listedNames) {
  const unlistedNames = readdirSync(path.join(import.meta.dirname, directory), { withFileTypes: true })
    .filter(
      (entry) => (entry.isDirectory() && !entry.name.startsWith('.')) || /(?<!\.d)\.tsx?$/.test(entry.name),
    )
    .map((entry) => entry.name)
    .filter((name) => !listedNames.includes(name) && !NON_SOURCE_DIRECTORIES.includes(name));
  if (unlistedNames.length > 0)
    throw new Error(`LAYERS_BY_DIRECTORY['${directory}'] does not list ${unlistedNames.join(', ')}`);
}

function createZones([directory, layers]) {
  const names = layers.flat();
  assertAllEntriesListed(directory, names);
  const paths = names.map((name) => `${directory}/${name}`);
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1),
    message: `${target} may import only what eslint.layers.js lists after it.`,
  }));
}

/** The options of `import-x/no-restricted-paths`. */
export const LAYER_RESTRICTIONS = {
  basePath: import.meta.dirname,
  zones: [...Object.entries(LAYERS_BY_DIRECTORY).flatMap(createZones), MODEL_ZONE],
};
