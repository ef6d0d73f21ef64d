import { PLATFORMS, measureBuild } from './bytecode';

for (const platform of PLATFORMS) {
  for (const { what, megabytes, limit } of measureBuild(platform)) {
    const fits = megabytes <= limit;
    const verdict = fits ? 'within' : 'OVER';
    console.log(`${what}, ${platform}: ${megabytes.toFixed(2)} MB, ${verdict} its ${limit} MB`);
    if (!fits) process.exitCode = 1;
  }
}
