import { randomUUID } from 'node:crypto';
import { CATEGORIES, PROBLEM_TYPES } from '@outage/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string(),
  fc.webUrl(),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '%',
    '_',
    '\\',
    "'",
    '{}',
    '-1',
    '1e400',
    '__proto__',
    'constructor',
    '0000-00-00T00:00:00Z',
    '0000-01-01T00:00:00Z',
    'x'.repeat(3000),
  ),
);

test('no request to any documented route, valid or not, yields a 500', async () => {
  const { api } = server;
  const password = 'long enough';
  async function signUpCurator() {
    const { token } = (
      await api.post('/auth/signup', { email: `${randomUUID()}@example.org`, password })
    ).body;
    await server.db.updateTable('users').set({ curator: true }).execute();
    return token as string;
  }
  let token = await signUpCurator();
  const service = await api.idOf('whatsapp');
  const ids = [
    service,
    (await api.post('/websites/check', { domain: 'example.com' })).body.id,
    (await api.report(service, { note: 'A note' })).body.report.id,
    (await api.post(`/targets/${service}/comments`, { body: 'A comment' }, { token })).body.id,
    randomUUID(),
  ];

  /** Values that pass a field's rules, so that requests get past validation. */
  function fitting(name: string, schema: Record<string, never>): fc.Arbitrary<unknown> {
    const { type, format, items, anyOf, enum: choices } = schema;
    if (anyOf) return fitting(name, anyOf[0]);
    if (choices) return fc.constantFrom(...(choices as string[]));
    if (type === 'array') return fc.array(fitting(name, items!), { maxLength: 5 });
    if (type === 'boolean') return fc.boolean();
    if (type === 'integer' || type === 'number') return fc.nat(5);
    if (format === 'date-time')
      return fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
    if (format === 'uuid' || /^id$|Ids?$/.test(name)) return fc.constantFrom(...ids);
    if (/country/i.test(name)) return fc.constantFrom('DE', 'us', 'AQ');
    if (/domain/.test(name)) return fc.domain();
    if (/email/.test(name)) return fc.emailAddress();
    if (/^quiet/.test(name)) return fc.constantFrom('22:00', '07:00');
    if (name === 'deviceHash') return fc.uuid();
    return fc.oneof(
      anyText,
      fc.constantFrom(
        'whatsapp',
        'Europe/Berlin',
        'true',
        password,
        ...CATEGORIES,
        ...PROBLEM_TYPES,
      ),
    );
  }
  const fieldsOf = (schemas: [string, never][], junk: fc.Arbitrary<unknown>) =>
    fc.record(
      Object.fromEntries(
        schemas.map(([name, schema]) => [
          name,
          fc.oneof({ weight: 8, arbitrary: fitting(name, schema) }, junk, fc.constant(undefined)),
        ]),
      ),
    );

  const { paths } = (await api.get('/openapi.json')).body;
  const statuses = new Set<number>();
  for (const [pattern, operations] of Object.entries<Record<string, Record<string, never>>>(
    paths,
  )) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(operations)) {
      const inUrl = (parameters as { name: string; in: string; schema: never }[]).filter(
        (each) => each.in !== 'header',
      );
      const properties = requestBody?.['content']['application/json']['schema']['properties'];
      const body = properties
        ? fc.oneof(
            {
              weight: 9,
              arbitrary: fieldsOf(
                Object.entries(properties),
                fc.oneof(anyText, fc.jsonValue(), fc.constant('\ud800')),
              ),
            },
            fc.jsonValue(),
          )
        : fc.constant(undefined);
      const values = fieldsOf(
        inUrl.map(({ name, schema }) => [name, schema]),
        anyText,
      );

      const property = fc.asyncProperty(values, body, async (values, body) => {
        const path = pattern.replace(
          /{(\w+)}/g,
          (_, name) => `${encodeURIComponent(String(values[name])).replace(/^\.{0,2}$/, 'x')}`,
        );
        const query = new URLSearchParams(
          Object.entries(values).flatMap(([name, value]) =>
            value === undefined ? [] : [[name, String(value)]],
          ),
        );
        const reply = await api.call(method.toUpperCase(), `${path}?${query}`, { body, token });
        statuses.add(reply.status);
        expect(reply.status, `${method} ${pattern} ${server.logs.at(-1)}`).toBeLessThan(500);
      });
      await fc.assert(property, { seed: 2027, numRuns: 40, endOnFailure: true });
      if ((await api.get('/profile', { token })).status === 401) token = await signUpCurator();
    }
  }
  expect([...statuses]).toEqual(expect.arrayContaining([200, 201, 204, 400, 404]));
});
