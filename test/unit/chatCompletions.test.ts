import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';

import { ModelError, requestChatCompletion } from '../../functions/src/chatCompletions';
import { callFirebase } from '../../src/api/callFirebase';

let reply;
let received;

const server = createServer(async (request, response) => {
  received = { authorization: request.headers.authorization, body: await json(request) };
  response
    .writeHead(reply.status ?? 200, { connection: 'close' })
    .end(JSON.stringify({ choices: reply.choices }));
});

function requestShortening() {
  const endpoint = {
    url: `http://127.0.0.1:${server.address().port}/chat/completions`,
    model: 'small',
    apiKey: 'key',
  };
  return requestChatCompletion(endpoint, { action: 'shorten', text: 'my note' });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());

test('sends the key, the model and the note, and returns the reply', async () => {
  reply = {
    choices: [{ finish_reason: 'stop', message: { content: ' shorter\n', refusal: null } }],
  };

  expect(await requestShortening()).toBe('shorter');
  expect(received).toMatchObject({
    authorization: 'Bearer key',
    body: { model: 'small', messages: [{ role: 'system' }, { role: 'user', content: 'my note' }] },
  });
});

test.each([
  ['empty', { choices: [{ finish_reason: 'stop', message: { content: ' ' } }] }],
  ['refused', { choices: [{ finish_reason: 'stop', message: { content: null, refusal: 'No.' } }] }],
  ['cut off', { choices: [{ finish_reason: 'length', message: { content: 'short' } }] }],
  ['filtered', { choices: [{ finish_reason: 'content_filter', message: { content: 'short' } }] }],
  ['without choices', { choices: [] }],
  ['an HTTP error', { status: 429 }],
])('a reply that is %s is a failure', async (_name, badReply) => {
  reply = badReply;
  await expect(requestShortening()).rejects.toThrow(ModelError);
});

test('a call that gets no answer fails after 30 seconds', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  callFirebase(new Promise(() => {}), 'aiUnavailable').catch(onError);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'aiUnavailable' }));
});
