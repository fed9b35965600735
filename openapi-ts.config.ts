import { defineConfig } from '@hey-api/openapi-ts';

const input = './server/openapi.json';
const plugins = [
  { name: '@hey-api/client-axios', throwOnError: true },
  '@hey-api/typescript',
  { name: '@hey-api/sdk', auth: false },
] as const;

export default defineConfig([
  {
    input,
    output: 'mobile/src/api/generated',
    parser: { filters: { tags: { exclude: ['admin'] }, orphans: true } },
    plugins,
  },
  { input, output: 'admin/src/api/generated', plugins },
]);
