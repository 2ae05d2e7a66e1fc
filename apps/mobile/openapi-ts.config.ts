import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './apps/backend/openapi.json',
  output: './apps/mobile/src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
