import { serve } from '../../tests/support/loopback';
import { idIn, recordingOf, replyFor } from '../../tests/support/madeUpMp3';

/** `answer` is one of `replyFor`'s, 'never', 'reset', or a function from the ayah's id to one. */
export async function startRecitations() {
  const standIn = { requests: [], answer: 200, headers: { 'Access-Control-Allow-Origin': '*' } };
  const server = await serve(({ method, url, socket }, response) => {
    if (method === 'GET') standIn.requests.push(url);
    const id = idIn(url);
    const isChosen = typeof standIn.answer === 'function';
    const answer = !isChosen ? standIn.answer : method === 'GET' ? standIn.answer(id) : 200;
    if (answer === 'never') return;
    if (answer === 'reset') return socket.destroy();

    const { status, body, length, after } = replyFor(answer, recordingOf(id));
    response.writeHead(status, {
      'Content-Type': 'audio/mpeg',
      'Cache-Control': 'no-store',
      ...(length && { 'Content-Length': length }),
      ...standIn.headers,
    });
    if (after) response.write(body, () => after === 'breaks' && socket.destroy());
    else response.end(body);
  });
  return Object.assign(standIn, server);
}
