import { MAX_MB, PLATFORMS, measureBuild } from './bytecode';

for (const platform of PLATFORMS) {
  const { code, total } = measureBuild(platform);
  console.log(
    `${platform}: ${code.toFixed(2)} MB of code as Hermes bytecode (limit ${MAX_MB.code}), ` +
      `${total.toFixed(2)} MB with all content and assets (limit ${MAX_MB.total})`,
  );
  if (code > MAX_MB.code || total > MAX_MB.total) process.exitCode = 1;
}
