import { toWav } from '../../scripts/sounds/wav';
import { serve } from '../../tests/support/loopback';

/** Answers for every ayah with a short silence, unless `answer` is a status or 'never'. */
export async function startRecitations({ seconds = 0.4 } = {}) {
  const silence = Buffer.from(toWav(new Float32Array(8000 * seconds), 8000));
  const standIn = { requests: [], answer: 200, headers: { 'Access-Control-Allow-Origin': '*' } };
  const server = await serve((request, response) => {
    if (request.method === 'GET') standIn.requests.push(request.url);
    if (standIn.answer === 'never') return;
    response.writeHead(standIn.answer, {
      'Content-Type': 'audio/wav',
      'Content-Length': standIn.answer === 200 ? silence.length : 0,
      'Cache-Control': 'no-store',
      ...standIn.headers,
    });
    response.end(standIn.answer === 200 ? silence : undefined);
  });
  return Object.assign(standIn, server);
}
