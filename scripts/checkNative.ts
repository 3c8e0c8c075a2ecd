/** Runs the steps of a native build that need no platform SDK: autolinking and codegen. */
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {dependencies} from '../package.json';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  project: Partial<Record<Platform, object>>;
  dependencies: Record<string, {platforms: Partial<Record<Platform, object | null>>}>;
}

function hasNativeCode(packageName: string): boolean {
  return ['build.gradle', 'build.gradle.kts'].some(fileName =>
    existsSync(path.join('node_modules', packageName, 'android', fileName)),
  );
}

function checkAutolinking(config: AutolinkingConfig, platform: Platform): void {
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project.`);
  }
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}.`);
  }
  console.log(`${platform}: ${nativePackages.length} libraries autolink`);
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waywell-codegen-'));
  try {
    execFileSync('react-native', [
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const fileCount = readdirSync(outputDirectory, {recursive: true, withFileTypes: true}).filter(
      entry => entry.isFile(),
    ).length;
    if (fileCount === 0) {
      throw new Error(`Codegen wrote no file for ${platform}.`);
    }
    console.log(`${platform}: codegen wrote ${fileCount} files`);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

const config = JSON.parse(execFileSync('react-native', ['config'], {encoding: 'utf8'}));
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(config, platform);
  checkCodegen(platform);
}
