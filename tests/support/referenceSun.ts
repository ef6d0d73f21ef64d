// 120 place-days from astronomy-engine 2.1.19 (VSOP87), found by bisection on the sun's
// geometric altitude and given to the second. A time is null where the sun does not reach its angle.
import { readFileSync } from 'node:fs';

export const REFERENCE_DAYS = readFileSync('tests/fixtures/sun-times.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
