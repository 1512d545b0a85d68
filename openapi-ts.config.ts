import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/api/generated', entryFile: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    // Without a default client, each call must pass the one from useApiClient.
    { name: '@hey-api/sdk', client: false },
  ],
});
