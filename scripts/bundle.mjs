// Builds both release bundles as a native release build would, without a platform SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', path.sep);
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

function runCommand(file, args) {
  execFileSync(file, args, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source =>
    path.resolve(ROOT_DIRECTORY, source).startsWith(DEV_DIRECTORY),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains modules from dev/: ${devSources.join(', ')}`);
  }

  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ` +
      `${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

try {
  ['android', 'ios'].forEach(buildBundle);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
