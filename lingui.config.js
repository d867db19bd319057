import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en', 'ar'],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: [
    { path: '<rootDir>/app/features/{name}/locales/{locale}', include: ['<rootDir>/app/features/{name}/'] },
    {
      path: '<rootDir>/app/components/{name}/locales/{locale}',
      include: ['<rootDir>/app/components/{name}/'],
    },
    { path: '<rootDir>/app/device/locales/{locale}', include: ['<rootDir>/app/device/'] },
    { path: '<rootDir>/app/ui/locales/{locale}', include: ['<rootDir>/app/ui/'] },
    { path: '<rootDir>/app/api/locales/{locale}', include: ['<rootDir>/app/api/'], exclude: ['**/*.d.ts'] },
  ],
});
