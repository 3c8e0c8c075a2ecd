/** Builds the release bundle of each platform as its native build would, and checks it. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const MAXIMUM_BYTECODE_MEGABYTES = 7;
const HERMES_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function createBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Hermes optimises the code itself.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
}

function findDevelopmentSources(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentDirectory = path.resolve('dev') + path.sep;
  return sources.filter(source => path.resolve(source).startsWith(developmentDirectory));
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
  execFileSync(
    compilerPath,
    // As in Gradle's release build, the source map takes the debug information out of the bytecode.
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

/** Returns the problems found. */
function buildPlatform(platform: string): string[] {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  createBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode in ${bytecodePath}`);
  const problems = findDevelopmentSources(`${bundlePath}.map`).map(
    source => `The ${platform} bundle contains ${source}.`,
  );
  if (megabytes >= MAXIMUM_BYTECODE_MEGABYTES) {
    problems.push(`The ${platform} bytecode exceeds ${MAXIMUM_BYTECODE_MEGABYTES} MB.`);
  }
  return problems;
}

for (const problem of ['android', 'ios'].flatMap(buildPlatform)) {
  console.error(problem);
  process.exitCode = 1;
}
