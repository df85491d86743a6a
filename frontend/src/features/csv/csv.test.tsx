import { createTestContent } from '@tallygrove/core/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { Axios, AxiosError } from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { uuidv7 } from 'uuidv7';
import { createUser } from '../../../testing/backend';
import { createTestDevice } from '../../../testing/createTestDevice';
import { fillField, launchApp, press, renderApp } from '../../../testing/renderApp';
import { createApiClient } from '../../api/createApiClient';
import { openSyncEngine } from '../../sync/openSyncEngine';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, getLocales: jest.fn(localization.getLocales) };
});

const [DEVICE_LOCALE] = getLocales();

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([DEVICE_LOCALE]);
  jest.mocked(shareAsync).mockReset();
});

describe('export', () => {
  async function openExportSheet() {
    const ana = await createUser({ name: 'Ana' });
    const group = await ana.createGroup({ placeholderNames: ['Ben'] });
    const { groupId } = group;
    await ana.addExpense(group, { description: 'Käse', date: '2020-01-05' });
    await ana.addExpense(group, { description: 'Rent', date: '2020-01-06' });
    const id = await ana.addExpense(group, { description: 'Deleted' });
    await ana.mutate({ type: 'deleteExpense', id, groupId, baseVersion: 1, seriesScope: 'single' });
    const device = await renderApp(ana, `/group/${groupId}`);
    await press('Export');
    return device;
  }

  async function createOfflineDevice(testUser, pendingMutation) {
    const device = await createTestDevice(testUser);
    const api = createApiClient(device.services.apiUrl, { token: testUser.token });
    const engine = await openSyncEngine(device.services, api, testUser.user);
    await engine.sync();
    await engine.enqueueMutation(pendingMutation);
    await engine.close();
    device.setOffline(true);
    return device;
  }

  async function readSharedFile() {
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri] = jest.mocked(shareAsync).mock.lastCall;
    return Buffer.from(await new File(uri).bytes()).toString();
  }

  it('acceptance check 12: shares a file with one row for each non-deleted expense', async () => {
    await openExportSheet();

    await press('Export 2 rows');

    expect(await readSharedFile()).toBe(
      '\uFEFF"Date","Description","Category","Cost","Currency","Ana","Ben"\r\n' +
        '"2020-01-05","Käse","Other","10.00","USD","5.00","-5.00"\r\n' +
        '"2020-01-06","Rent","Other","10.00","USD","5.00","-5.00"\r\n',
    );
  });

  it('gives the share sheet the MIME type and UTI of CSV', async () => {
    await openExportSheet();

    await press('Export 2 rows');
    await readSharedFile();

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/Tallygrove-Flat-[\d-]+\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
    );
  });

  it('writes decimal commas with the semicolon separator', async () => {
    await openExportSheet();

    await press('Semicolon', 'radio');
    await press('Export 2 rows');

    expect(await readSharedFile()).toContain('"10,00";"USD";"5,00";"-5,00"');
  });

  it('previews the rows with the chosen separator', async () => {
    await openExportSheet();

    await press('Semicolon', 'radio');

    await waitFor(() =>
      expect(screen.getByLabelText('Preview of the first rows')).toHaveTextContent(/Cost10,00/),
    );
  });

  it('suggests semicolons on a device with decimal commas', async () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([{ ...DEVICE_LOCALE, languageTag: 'en-DE', decimalSeparator: ',' }]);

    await openExportSheet();

    expect(await screen.findByText(/Choose Semicolon/)).toBeOnTheScreen();
  });

  it('warns of missing changes while offline', async () => {
    const device = await openExportSheet();

    device.setOffline(true);

    expect(await screen.findByText(/latest changes may be missing/)).toBeOnTheScreen();
  });

  it('includes a pending expense while offline', async () => {
    const ana = await createUser();
    const { groupId, personIds } = await ana.createGroup({ placeholderNames: ['Ben'] });
    const content = createTestContent({
      amountMinor: 800,
      paidBy: personIds[0],
      splitBetween: personIds,
    });
    const device = await createOfflineDevice(ana, {
      type: 'createExpense',
      id: uuidv7(),
      groupId,
      content,
      timeZone: 'UTC',
    });
    launchApp(device, `/group/${groupId}`);

    await press('Export');
    await press('Export 1 row');

    expect(await readSharedFile()).toContain('"8.00","USD","4.00","-4.00"');
  });

  it('disables the export for a date range without rows', async () => {
    await openExportSheet();

    await press('This month', 'radio');

    expect(await screen.findByRole('button', { name: 'Export 0 rows' })).toBeDisabled();
  });

  it('shows a write failure in the open sheet', async () => {
    const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await openExportSheet();

    await press('Export 2 rows');

    expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
    writeSpy.mockRestore();
  });
});

describe('import', () => {
  const HEADER = 'Date,Description,Category,Cost,Currency,Ana,Chloé\n';
  const VALID_ROW = '2027-01-05,Dinner,Food,30.00,EUR,15.00,-15.00\n';
  const ZERO_COST_ROW = '2027-01-06,Taxi,Transport,0,EUR,0,0\n';

  async function chooseFile(content) {
    const file = new File(Paths.cache, 'picked.csv');
    file.write(content);
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ name: 'Lisbon.csv', uri: file.uri }] });
    const ana = await createUser({ name: 'Ana' });
    await renderApp(ana, '/import');
    await press('Choose a file');
    return ana;
  }

  function dropFirstImportResponse() {
    const sendRequest = Axios.prototype.request;
    let isDropped = false;
    jest.spyOn(Axios.prototype, 'request').mockImplementation(async function (config) {
      const response = await sendRequest.call(this, config);
      if (config.url !== '/imports' || isDropped) return response;
      isDropped = true;
      throw new AxiosError('socket hang up');
    });
  }

  async function fetchGroups(user) {
    return [...(await user.fetchState()).groups.values()];
  }

  it("previews each member's balance", async () => {
    await chooseFile(HEADER + VALID_ROW);

    expect(await screen.findByRole('radio', { name: /Chloé/ })).toHaveTextContent(/owes€15.00/);
  });

  it('creates the group with the entered name', async () => {
    const ana = await chooseFile(HEADER + VALID_ROW);

    await fillField('Group name', 'Porto');
    await press('Import 1 row');
    await screen.findByText('Dinner');

    expect(await fetchGroups(ana)).toMatchObject([
      { group: { name: 'Porto', defaultCurrency: 'EUR' }, expenses: [{ amountMinor: 3000 }] },
    ]);
  });

  it("preselects the member who has the user's name", async () => {
    await chooseFile(HEADER + VALID_ROW);

    expect(await screen.findByRole('radio', { name: /Ana/ })).toBeChecked();
  });

  it("requires the choice of a member when none has the user's name", async () => {
    await chooseFile(HEADER.replace('Ana', 'Annie') + VALID_ROW);

    await press('Import 1 row');

    expect(await screen.findByText('Choose which person you are.')).toBeOnTheScreen();
  });

  it('shows the line and cause of an invalid row', async () => {
    await chooseFile(HEADER + VALID_ROW + ZERO_COST_ROW);

    expect(await screen.findByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText('The cost is zero.')).toBeOnTheScreen();
  });

  it('does not skip an invalid row by default', async () => {
    await chooseFile(HEADER + VALID_ROW + ZERO_COST_ROW);

    await press('Import 1 row');

    expect(await screen.findByText(/Choose to import without them/)).toBeOnTheScreen();
  });

  it('imports the valid rows when the user chooses to skip the others', async () => {
    await chooseFile(HEADER + VALID_ROW + ZERO_COST_ROW);

    await press(/Import without this line/, 'checkbox');
    await press('Import 1 row');

    expect(await screen.findByText('Dinner')).toBeOnTheScreen();
  });

  it('applies the chosen order of day and month', async () => {
    await chooseFile(HEADER + VALID_ROW.replace('2027-01-05', '03/04/2027'));

    await press(/The day comes first/);
    await screen.findByText('1 row · 2 people');

    expect(screen.getByText('Apr 3, 2027')).toBeOnTheScreen();
  });

  it('refuses a UTF-16 file', async () => {
    await chooseFile(Buffer.from(`\uFEFF${HEADER}${VALID_ROW}`, 'utf16le'));

    expect(await screen.findByText(/isn’t saved as UTF-8/)).toBeOnTheScreen();
  });

  it('refuses a file above 10 MB without reading it', async () => {
    const readSpy = jest.spyOn(File.prototype, 'bytes');

    await chooseFile(new Uint8Array(10 * 1024 ** 2 + 1));

    expect(await screen.findByText('This file is larger than 10 MB.')).toBeOnTheScreen();
    expect(readSpy).not.toHaveBeenCalled();
  });

  it('creates no second group on a retry after a lost response', async () => {
    dropFirstImportResponse();
    const ana = await chooseFile(HEADER + VALID_ROW);
    await press('Import 1 row');
    await screen.findByText(/Can’t reach Tallygrove/);

    await press('Import 1 row');
    await screen.findByText('Dinner');

    expect(await fetchGroups(ana)).toMatchObject([{ expenses: [{ description: 'Dinner' }] }]);
  });
});
