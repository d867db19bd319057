import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { resolveProjectPath } from '../../dev/tooling/paths';

function loadAppConfig(env) {
  return spawnSync(process.execPath, [resolveProjectPath('app/app.config.js')], { env, encoding: 'utf8' });
}

test.each([{ EXPO_PUBLIC_API_URL: 'http://api.example' }, { EAS_BUILD_PROFILE: 'production' }])(
  'a build with %j fails and names the setting',
  (environment) => {
    expect(loadAppConfig(environment)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Error: EXPO_PUBLIC_API_URL must be an https:// URL'),
    });
  },
);

test.each([{ EXPO_PUBLIC_API_URL: 'https://api.example', EAS_BUILD_PROFILE: 'production' }, {}])(
  'a build with %j loads its configuration',
  (environment) => {
    expect(loadAppConfig(environment).status).toBe(0);
  },
);
