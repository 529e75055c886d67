import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { CATALOGUE } from './catalogue';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../../mobile/app');

/** Layouts start with `_`, and the router's special files with `+`. */
const routeFiles = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (file) => /^[^_+].*\.tsx$/.test(path.basename(file)),
);

/** `(details)/booking/[id]/index.tsx` and `/booking/:paid?x=1` both give `booking/*`. */
function toRoutePattern(fileOrPath: string) {
  return fileOrPath
    .replace(/\.tsx$|\?.*/, '')
    .split(/[/\\]/)
    .filter((segment) => !/^(|index|\(.*\))$/.test(segment))
    .map((segment) => (/^[[:]/.test(segment) ? '*' : segment))
    .join('/');
}

test.each(routeFiles)('the catalogue has an entry for the route %s', (file) => {
  expect(CATALOGUE.map((entry) => toRoutePattern(entry.path))).toContain(toRoutePattern(file));
});
