import type { ImportHeader } from '@tallygrove/core/api/csvSchemas';
import { expenseContentSchema } from '@tallygrove/core/api/expenseSchemas';
import { buildCsvLayout } from '@tallygrove/core/csv/buildCsvLayout';
import type { CsvRow } from '@tallygrove/core/csv/csvImportTypes';
import { type CsvScope, selectCsvExpenses, selectCsvGroups } from '@tallygrove/core/csv/csvScope';
import {
  CSV_SEPARATORS,
  type CsvSeparator,
  generateCsvChunks,
} from '@tallygrove/core/csv/formatCsv';
import { formatImportBody, IMPORT_CONTENT_TYPE } from '@tallygrove/core/csv/formatImportBody';
import { UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { activityEvents } from '../activity/tables.ts';

const server = await startTestServer();
afterAll(server.close);

function createHeader(overrides: Partial<ImportHeader> = {}): ImportHeader {
  return {
    groupId: uuidv7(),
    name: 'Flat',
    type: 'home',
    defaultCurrency: 'EUR',
    memberNames: ['Ana', 'Ben'],
    importerIndex: 0,
    ...overrides,
  };
}

function createRow(overrides: Partial<CsvRow> = {}): CsvRow {
  return {
    kind: 'expense',
    date: '2027-01-05',
    description: 'Dinner',
    notes: '',
    categoryId: 'food',
    amountMinor: 1000,
    currency: 'EUR',
    netAmountsMinor: [500, -500],
    ...overrides,
  };
}

function createRows(rowCount: number, overrides: Partial<CsvRow> = {}): CsvRow[] {
  return Array.from({ length: rowCount }, (_, index) =>
    createRow({ description: `Row ${index}`, date: `2027-01-0${9 - (index % 3)}`, ...overrides }),
  );
}

function postImport(user: TestUser, body: string, mutationId = uuidv7()) {
  return user.http.post('/imports', body, {
    headers: { 'Content-Type': IMPORT_CONTENT_TYPE, 'Idempotency-Key': mutationId },
  });
}

async function importRows(user: TestUser, rows: CsvRow[], overrides?: Partial<ImportHeader>) {
  const header = createHeader(overrides);
  const { data } = await postImport(user, formatImportBody(header, rows));
  expect(data).toHaveProperty('mutationId');
  return header.groupId;
}

/** Reads bytes, because axios would remove the byte-order mark from text. */
async function fetchExport(user: TestUser, params = {}) {
  const { data } = await user.http.get('/export.csv', { params, responseType: 'arraybuffer' });
  return Buffer.from(data).toString();
}

async function exportOnDevice(user: TestUser, scope: CsvScope, separator: CsvSeparator) {
  const groups = selectCsvGroups([...(await user.fetchState()).groups.values()], scope);
  const expenses = selectCsvExpenses(groups, UNBOUNDED_DATE_RANGE);
  return [...generateCsvChunks(expenses, buildCsvLayout(groups, scope), separator)].join('');
}

function listDescriptions(csvText: string) {
  return csvText
    .split('\r\n')
    .slice(1, -1)
    .map((line) => line.split('","')[1]);
}

describe('GET /export.csv', () => {
  it('writes one row with net amounts for each expense', async () => {
    const ana = await server.createUser({ name: 'Ana' });
    const group = await ana.createGroup({ placeholderNames: ['=Sam', 'Chloé'] });
    await ana.addExpense(group, { description: 'Käse, "alt"', amountMinor: 10_000 });

    expect(await fetchExport(ana, { groupId: group.groupId })).toBe(
      `\uFEFF"Date","Description","Category","Cost","Currency","Ana","'=Sam","Chloé"\r\n` +
        '"2027-01-05","Käse, ""alt""","Other","100.00","USD","66.66","-33.33","-33.33"\r\n',
    );
  });

  it.each(CSV_SEPARATORS)('returns the same bytes as the app with a %s', async (separator) => {
    const ana = await server.createUser();
    await importRows(ana, createRows(120));
    const trip = await ana.createGroup({ name: '東京', members: [await server.createUser()] });
    await ana.addExpense(trip, { description: '-20%\n🍜', currency: 'JPY', date: '2027-01-08' });

    expect(await fetchExport(ana, { separator })).toBe(
      await exportOnDevice(ana, { type: 'everything' }, separator),
    );
  });

  it('limits a friend export to the shared groups', async () => {
    const [ana, ben] = [await server.createUser(), await server.createUser()];
    await ana.addExpense(await ana.createGroup({ members: [ben] }), { description: 'Shared' });
    await ana.addExpense(await ana.createGroup(), { description: 'Alone' });

    expect(listDescriptions(await fetchExport(ana, { friendId: ben.user.id }))).toEqual(['Shared']);
  });

  it('applies a date range that excludes whole batches', async () => {
    const ana = await server.createUser();
    await importRows(ana, [...createRows(120), createRow({ date: '2027-02-01' })]);

    const csvText = await fetchExport(ana, { from: '2027-02-01', to: '2027-02-01' });

    expect(listDescriptions(csvText)).toEqual(['Dinner']);
  });

  it('returns only the header for a user without groups', async () => {
    expect(await fetchExport(await server.createUser())).toBe(
      '\uFEFF"Date","Description","Category","Cost","Currency","Group"\r\n',
    );
  });

  it('encodes a non-ASCII group name in Content-Disposition', async () => {
    const ana = await server.createUser();
    const { groupId } = await ana.createGroup({ name: 'Küche 東京' });

    const { headers } = await ana.http.get('/export.csv', { params: { groupId } });

    expect(headers['content-disposition']).toContain(
      "filename*=UTF-8''Tallygrove-K%C3%BCche-%E6%9D%B1%E4%BA%AC-",
    );
  });

  it('returns 404 to a user who is not a member', async () => {
    const { groupId } = await (await server.createUser()).createGroup();
    const outsider = await server.createUser();

    const response = await outsider.http.get('/export.csv', { params: { groupId } });

    expect(response).toMatchObject({ status: 404, data: { code: 'group_not_found' } });
  });

  it('returns 400 when from is after to', async () => {
    const ana = await server.createUser();

    const response = await ana.http.get('/export.csv?from=2027-02-01&to=2027-01-01');

    expect(response).toMatchObject({ status: 400, data: { code: 'invalid_request' } });
  });
});

describe('POST /imports', () => {
  it('makes the caller the chosen member and the others placeholders', async () => {
    const user = await server.createUser({ name: 'Benjamin' });

    const groupId = await importRows(user, [createRow()], { importerIndex: 1 });

    expect((await user.fetchGroup(groupId)).people).toMatchObject([
      { name: 'Benjamin', userId: user.user.id },
      { name: 'Ana', userId: null },
    ]);
  });

  it('keeps the net amounts when the importer is not the first column', async () => {
    const ben = await server.createUser({ name: 'Ben' });

    const groupId = await importRows(ben, [createRow({ netAmountsMinor: [333, -333] })], {
      importerIndex: 1,
    });

    expect(await fetchExport(ben, { groupId })).toContain(
      '"Ben","Ana"\r\n"2027-01-05","Dinner","Food","10.00","EUR","-3.33","3.33"',
    );
  });

  it('stores a first revision of an imported expense', async () => {
    const ana = await server.createUser();
    const groupId = await importRows(ana, [createRow()]);
    const [expense] = (await ana.fetchGroup(groupId)).expenses;

    const { data } = await ana.http.get(`/expenses/${expense?.id}/revisions`, {
      params: { groupId },
    });

    expect(data.revisions).toMatchObject([
      { version: 1, action: 'created', snapshot: expenseContentSchema.parse(expense) },
    ]);
  });

  it('records one activity event', async () => {
    const groupId = await importRows(await server.createUser(), createRows(3));

    const events = await server.dependencies.db
      .select()
      .from(activityEvents)
      .where(eq(activityEvents.groupId, groupId));

    expect(events).toMatchObject([{ type: 'group_imported' }]);
  });

  it('applies concurrent requests with one mutationId once', async () => {
    const ana = await server.createUser();
    const body = formatImportBody(createHeader(), createRows(3));
    const mutationId = uuidv7();

    const responses = await Promise.all([
      postImport(ana, body, mutationId),
      postImport(ana, body, mutationId),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(listDescriptions(await fetchExport(ana))).toHaveLength(3);
  });

  it('saves nothing when a row of a later batch is refused', async () => {
    const ana = await server.createUser();
    const partlyOwnPayment = createRow({ kind: 'payment' });

    const { data } = await postImport(
      ana,
      formatImportBody(createHeader(), [...createRows(120), partlyOwnPayment]),
    );

    expect(data.code).toBe('transfer_parties_invalid');
    expect((await ana.fetchState()).groups.size).toBe(0);
  });

  it.each<[string, Partial<CsvRow>]>([
    ['net amounts that do not sum to zero', { netAmountsMinor: [500, -400] }],
    ['net amounts above the cost', { netAmountsMinor: [1500, -1500] }],
    ['a missing member', { netAmountsMinor: [0] }],
    ['a zero cost', { amountMinor: 0, netAmountsMinor: [0, 0] }],
    ['an unknown currency', { currency: 'ABC' }],
    ['a nonexistent date', { date: '2027-02-30' }],
    ['a NUL character', { description: 'a\0b' }],
  ])('reports the line of a row with %s', async (_name, overrides) => {
    const body = formatImportBody(createHeader(), [createRow(), createRow(overrides)]);

    const { data } = await postImport(await server.createUser(), body);

    expect(data).toMatchObject({ code: 'import_invalid', details: { lineNumber: 3 } });
  });

  it.each([
    ['line 1: must be valid JSON', 'Date,Description'],
    ['body must have at least 1 row', formatImportBody(createHeader(), [])],
    [
      'line 1: importerIndex must be an index into memberNames',
      formatImportBody(createHeader({ importerIndex: 2 }), [createRow()]),
    ],
    [
      'line 20002: an import must not exceed 20000 rows',
      formatImportBody(createHeader(), createRows(20_001)),
    ],
  ])('refuses a body with "%s"', async (message, body) => {
    const { data } = await postImport(await server.createUser(), body);

    expect(data).toMatchObject({ code: 'import_invalid', message });
  });

  it('refuses amounts whose sum is not a safe integer', async () => {
    const body = formatImportBody(createHeader(), createRows(1000, { amountMinor: 10 ** 13 }));

    const { data } = await postImport(await server.createUser(), body);

    expect(data.code).toBe('group_amount_limit');
  });
});

describe('a group of 20,000 rows, whose 10 MB export exceeds the socket buffers', () => {
  let ana: TestUser;
  let groupId: string;

  beforeAll(async () => {
    ana = await server.createUser();
    groupId = await importRows(ana, createRows(20_000, { description: '東'.repeat(150) }));
  }, 180_000);

  async function openUnreadExport() {
    const response = await ana.http.get<Readable>('/export.csv', {
      responseType: 'stream',
      headers: { 'Accept-Encoding': 'identity' },
    });
    return response.data;
  }

  async function countOpenCursors() {
    const { rowCount } = await server.dependencies.pool.query(
      `select from pg_stat_activity where datname = current_database()
       and xact_start is not null and query ~ '^(declare|fetch)'`,
    );
    return rowCount;
  }

  it('syncs every imported row', async () => {
    expect((await ana.fetchGroup(groupId)).expenses).toHaveLength(20_000);
  });

  it('releases the connection when the client disconnects', async () => {
    const stream = await openUnreadExport();
    await expect.poll(countOpenCursors, { timeout: 10_000 }).toBe(1);

    stream.destroy();

    await expect.poll(countOpenCursors, { timeout: 10_000 }).toBe(0);
  });

  it('omits an expense that is added during the export', async () => {
    const { rows } = await server.dependencies.pool.query(
      'select id from people where group_id = $1',
      [groupId],
    );
    const stream = await openUnreadExport();

    await ana.addExpense({ groupId, personIds: rows.map(({ id }) => id) }, { date: '2027-12-31' });

    expect(listDescriptions(await readText(stream))).toHaveLength(20_000);
  });
});
