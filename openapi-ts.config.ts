import {defineConfig} from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  logs: {file: false},
  plugins: ['@hey-api/client-axios', '@hey-api/typescript', '@hey-api/sdk'],
});
