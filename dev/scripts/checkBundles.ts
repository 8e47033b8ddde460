// Exports the production bundles for iOS and Android, and fails if either holds a development file.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|testing|e2e|bench)\/|\.test\.tsx?$/;

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`No Hermes bundle in ${bundleDirectory}.`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx, so its paths cannot be checked.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'maksab-export-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...platformArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.invalid' },
    },
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
