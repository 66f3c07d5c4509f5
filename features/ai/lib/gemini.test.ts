import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { serve, stopServers } from '@/test/loopbackServer';
import { createGemini } from '.';

const KEY = 'AQ.secret';
const REQUEST = {
  feature: 'teacher',
  instruction: 'Teach.',
  turns: [
    { role: 'user', text: 'Hi' },
    { role: 'model', text: 'Lí hó' },
    { role: 'user', text: 'This?' },
  ],
  media: { mimeType: 'audio/m4a', base64: 'AAAA' },
  answerSchema: { type: 'object' },
};

const ask = (url, { timeoutMs = 5000, signal = new AbortController().signal } = {}) =>
  createGemini({ url, timeoutMs })(REQUEST, KEY, signal);
const replying = (status, body) =>
  serve((_request, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
  );

const finished = (finishReason, parts) => ({
  candidates: [{ finishReason, content: parts && { role: 'model', parts } }],
});
const error = (message, ...details) => ({
  error: { message, details: details.length ? details : undefined },
});
const quota = (quotaId) =>
  error('You exceeded your current quota', { retryDelay: '30s' }, { violations: [{ quotaId }] });

it('posts the request with the key in a header alone', async () => {
  let seen;
  const url = await serve(async (request, response) => {
    seen = {
      method: request.method,
      url: request.url,
      key: request.headers['x-goog-api-key'],
      body: await json(request),
    };
    response.end(JSON.stringify(finished('STOP', [{ text: '{}' }])));
  });

  await ask(url);

  expect(seen).toEqual({
    method: 'POST',
    url: '/v1beta/models/gemini-flash-lite-latest:generateContent',
    key: KEY,
    body: {
      store: false,
      systemInstruction: { parts: [{ text: 'Teach.' }] },
      contents: [
        { role: 'user', parts: [{ text: 'Hi' }] },
        { role: 'model', parts: [{ text: 'Lí hó' }] },
        {
          role: 'user',
          parts: [{ text: 'This?' }, { inlineData: { mimeType: 'audio/m4a', data: 'AAAA' } }],
        },
      ],
      generationConfig: {
        responseMimeType: 'application/json',
        responseJsonSchema: { type: 'object' },
        thinkingConfig: { thinkingLevel: 'LOW' },
      },
    },
  });
});

it("joins an answer's parts and skips its thoughts", async () => {
  const url = await replying(
    200,
    finished('STOP', [
      { text: 'Hmm', thought: true },
      { text: '{"a"' },
      { text: ':1}', thoughtSignature: 'x' },
    ]),
  );

  expect(await ask(url)).toBe('{"a":1}');
});

it.each([
  [
    'a bad key',
    'keyRejected',
    400,
    error('API key not valid.', { locale: 'en' }, { reason: 'API_KEY_INVALID' }),
  ],
  ['an expired key', 'keyRejected', 400, error('API key expired.', { reason: 'API_KEY_INVALID' })],
  [
    'a bad key of the new kind',
    'keyRejected',
    401,
    error('Request had invalid authentication credentials.', {
      reason: 'ACCESS_TOKEN_TYPE_UNSUPPORTED',
    }),
  ],
  ['a leaked key', 'keyRejected', 403, error('Your API key was reported as leaked.')],
  [
    'a project with the API off',
    'keyRejected',
    403,
    error('Disabled.', { reason: 'SERVICE_DISABLED' }),
  ],
  [
    'an unsupported region',
    'region',
    400,
    error('User location is not supported for the API use.'),
  ],
  ['any other bad request', 'refused', 400, error('Invalid argument.')],
  ['spent credit', 'noQuota', 402, ''],
  ['a retired model', 'modelRetired', 404, error('This model models/x is no longer available')],
  [
    'a spent daily quota',
    'dailyQuota',
    429,
    quota('GenerateRequestsPerDayPerProjectPerModel-FreeTier'),
  ],
  [
    "a spent minute's quota",
    'rateLimited',
    429,
    quota('GenerateRequestsPerMinutePerProjectPerModel-FreeTier'),
  ],
  ['a bare 429', 'rateLimited', 429, ''],
  [
    'a key with no quota',
    'noQuota',
    429,
    error('You exceeded your current quota, limit: 0', { violations: [{ quotaId: 'PerDay' }] }),
  ],
  ['a fault', 'serverFault', 500, '<html>'],
  ['overload', 'serverFault', 503, error('This model is currently experiencing high demand.')],
  ['overload as 529', 'serverFault', 529, ''],
  ['a blocked prompt', 'unreadable', 200, { promptFeedback: { blockReason: 'SAFETY' } }],
  ['no candidates', 'unreadable', 200, { candidates: [] }],
  ['an answer cut short', 'unreadable', 200, finished('MAX_TOKENS', [{ text: '{}' }])],
  ['a filtered answer', 'unreadable', 200, finished('SAFETY', undefined)],
  ['a sign-in page', 'unreadable', 200, '<html>'],
])('reports %s as %s', async (_what, failure, status, body) => {
  await expect(ask(await replying(status, body))).rejects.toMatchObject({ failure });
});

it('keeps the key out of the error when the reply echoes it', async () => {
  const failure = await ask(await replying(400, error(`Invalid API key: ${KEY}`))).catch(
    (thrown) => thrown,
  );

  expect(inspect(failure, { depth: null })).not.toContain(KEY);
});

it('asks once, even when the service is overloaded', async () => {
  const respond = jest.fn((_request, response) => response.writeHead(503).end());

  await ask(await serve(respond)).catch(() => {});

  expect(respond).toHaveBeenCalledTimes(1);
});

it('times out on an answer that never ends', async () => {
  const url = await serve((_request, response) => response.write('{'));

  await expect(ask(url, { timeoutMs: 50 })).rejects.toMatchObject({ failure: 'timeout' });
});

it('reports no connection as offline', async () => {
  const url = await serve(() => {});
  stopServers();

  await expect(ask(url)).rejects.toMatchObject({ failure: 'offline' });
});

it('hangs up when it is cancelled', async () => {
  const leaving = new AbortController();
  const url = await serve(() => leaving.abort());

  await expect(ask(url, { signal: leaving.signal, timeoutMs: 1e6 })).rejects.toThrow(
    'The AI request failed',
  );
});
