import { execFileSync } from 'node:child_process';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'kerbnote.openapi'], {
  stdio: 'inherit',
});

void generateEndpoints({
  schemaFile: 'server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'api',
  encodePathParams: true,
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  useUnknown: true,
});
