// Ends `npm test` by naming each check that did not run, from the reports that the runners wrote.
import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

type JestReport = {
  testResults: { name: string; assertionResults: { status: string; fullName: string }[] }[];
};

const read = (name: string): string => readFileSync(`build/${name}`, 'utf8');

const inRelease = [...read('release-report.tap').matchAll(/^\s*ok \d+ - (.+) # SKIP/gm)].map(
  ([, name]) => `tests/release: ${name}`,
);

const inJest = (JSON.parse(read('unit-report.json')) as JestReport).testResults.flatMap(
  ({ name, assertionResults }) =>
    assertionResults
      .filter(({ status }) => status === 'pending')
      .map(({ fullName }) => `${relative('.', name)}: ${fullName}`),
);

const skippedIn = ({ specs, suites = [] }: JSONReportSuite): string[] => [
  ...specs
    .filter(({ tests }) => tests.some(({ status }) => status === 'skipped'))
    .map(({ file, title }) => `e2e/${file}: ${title}`),
  ...suites.flatMap(skippedIn),
];
const inBrowser = (JSON.parse(read('browser-report.json')) as JSONReport).suites.flatMap(skippedIn);

// Both phones run the same checks.
const skipped = [...new Set([...inRelease, ...inJest, ...inBrowser])].sort();
console.log(
  skipped.length === 0
    ? 'All checks passed, and none was skipped.'
    : [
        `All checks passed, but for these ${skipped.length}, which were skipped:`,
        ...skipped.map((name) => `  ${name}`),
        'They need downloaded content or reference files. See docs/content.md.',
      ].join('\n'),
);
