import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/?(dev|test)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

/** Fails unless `exportDirectory` holds a bundle for each phone platform, built without dev code. */
function checkExport(exportDirectory: string): void {
  const files = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' });
  if (files.includes('index.html')) {
    throw new Error('The export holds the preview page. Unset EXPO_PUBLIC_FOLDER.');
  }
  for (const platform of ['android', 'ios']) {
    const sourceMap = files.find((file) => file.includes(platform) && file.endsWith('.map'));
    if (!sourceMap) {
      throw new Error(`${exportDirectory} has no source map for ${platform}.`);
    }
    const text = readFileSync(path.join(exportDirectory, sourceMap), 'utf8');
    const { sources } = JSON.parse(text) as { sources: string[] };
    if (!sources.includes('/src/App.tsx')) {
      throw new Error(`${sourceMap} does not list /src/App.tsx, so its paths cannot be checked.`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}

checkExport(process.argv[2] ?? 'dist');
