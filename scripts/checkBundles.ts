import { MAX_BYTECODE_MB, PLATFORMS, compileBytecode } from './bytecode';

for (const platform of PLATFORMS) {
  const megabytes = compileBytecode(platform);
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode (limit ${MAX_BYTECODE_MB})`,
  );
  if (megabytes > MAX_BYTECODE_MB) process.exitCode = 1;
}
