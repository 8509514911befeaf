// Builds the iOS and Android bundles from index.ts and checks which source files they contain.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const REQUIRED_SOURCES = ['/index.ts', '/app/_layout.tsx', '/src/services/device-services.ts'];
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|server|node_modules\/react-native-web)\//;

/** Returns the bundled files as paths from the repository root, with a leading slash. */
function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
execSync(`expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  if (missingSources.length > 0)
    throw new Error(`The ${platform} bundle lacks ${missingSources.join(', ')}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} source files and no development code.`);
}
