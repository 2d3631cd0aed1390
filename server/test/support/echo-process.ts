import { json } from 'node:stream/consumers';

const { byteCount, exitCode } = await json(process.stdin);
process.stdout.write('x'.repeat(byteCount));
process.exitCode = exitCode;
