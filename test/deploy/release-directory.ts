import { execa } from 'execa';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import coreManifest from '../../core/package.json';
import serverManifest from '../../server/package.json';

const PRODUCTION_PACKAGES = Object.keys({
  ...serverManifest.dependencies,
  ...coreManifest.dependencies,
});

/** Builds the server into a temporary directory that has no source and only production packages. */
export async function createReleaseDirectory() {
  await execa('npm', ['run', 'build']);
  const releaseDirectory = await mkdtemp(join(tmpdir(), 'hearthcut-release-'));
  for (const path of ['package.json', 'server/package.json', 'server/dist']) {
    await cp(path, join(releaseDirectory, path), { recursive: true });
  }

  const packagePaths = PRODUCTION_PACKAGES.flatMap((name) => [
    `node_modules/${name}`,
    `server/node_modules/${name}`,
  ]);
  for (const path of packagePaths.filter(existsSync)) {
    const linkPath = join(releaseDirectory, path);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(resolve(path), linkPath, 'junction');
  }
  return releaseDirectory;
}
