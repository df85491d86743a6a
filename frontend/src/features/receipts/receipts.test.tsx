import { LIMITS } from '@tallygrove/core/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { uuidv7 } from 'uuidv7';
import { createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';
import { NetworkError } from '../../api/errors';
import { mockPhotoModules, readReceiptFixture } from '../photos/testing/mockPhotoModules';
import * as receiptRequests from './receiptRequests';

jest.mock('expo-file-system');
jest.mock('expo-image-manipulator');
jest.mock('expo-image-picker');

const SCAN = {
  items: [
    { name: 'Steak', amountMinor: 3000 },
    { name: 'Salad', amountMinor: 1000 },
  ],
  totalMinor: 4800,
  isConfident: true,
};

// The browser journey runs the real OCR. These tests need results that no photo gives reliably.
const requestScan = jest.spyOn(receiptRequests, 'requestScan');
const uploadReceipt = jest.spyOn(receiptRequests, 'uploadReceipt');

async function openExpenseForm(account = {}) {
  const photoMocks = mockPhotoModules();
  const ana = await createUser({ isPro: true, ...account });
  const { groupId } = await ana.createGroup({ placeholderNames: ['Ben'] });
  const device = await renderApp(ana, `/expense-form?groupId=${groupId}`);
  await fillField('Description', 'Dinner');

  async function saveExpense() {
    await press('Save');
    return waitFor(async () => {
      const { expenses } = await ana.fetchGroup(groupId);
      expect(expenses).toHaveLength(1);
      return expenses[0];
    });
  }

  return { ...photoMocks, device, saveExpense };
}

async function attachReceipt() {
  await press('Attach receipt');
  await press('Take a photo');
}

async function scanReceipt(scan = SCAN) {
  requestScan.mockResolvedValueOnce(scan);
  await press('Scan receipt');
  await press('Take a photo');
  await screen.findByText('Add item');
}

describe('attaching a receipt', () => {
  it('acceptance check 11: a Pro user at 10 GB gets the storage-full message', async () => {
    await openExpenseForm({ storageUsedBytes: LIMITS.receiptStorageBytes });

    await attachReceipt();

    expect(await screen.findByText('Your 10 GB of receipt storage is full.')).toBeOnTheScreen();
    expect(screen.getByText('Photo not attached')).toBeOnTheScreen();
  });

  it('saves the uploaded photo with the expense', async () => {
    const { saveExpense } = await openExpenseForm();
    await fillField('Amount', '12');

    await attachReceipt();
    await screen.findByText('View receipt');

    expect((await saveExpense()).receiptUrl).toMatch(/^\/images\//);
  });

  it('resizes the photo to 3000 pixels and JPEG quality 85', async () => {
    const { resize, saveAsync } = await openExpenseForm();

    await attachReceipt();
    await screen.findByText('View receipt');

    expect(resize).toHaveBeenCalledWith({ height: 3000 });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  });

  it('saves no photo after its removal', async () => {
    const { saveExpense } = await openExpenseForm();
    await fillField('Amount', '12');
    await attachReceipt();

    await press('Remove receipt');

    expect((await saveExpense()).receiptUrl).toBeNull();
  });

  it('shows the upload progress', async () => {
    await openExpenseForm();
    uploadReceipt.mockImplementationOnce(
      (_api, _uri, _signal, onProgress) => new Promise(() => onProgress(0.4)),
    );

    await attachReceipt();

    expect(await screen.findByRole('progressbar', { name: 'Uploading…' })).toHaveAccessibilityValue(
      { now: 40 },
    );
  });

  it('retries a failed upload with the same photo', async () => {
    const { picker } = await openExpenseForm();
    uploadReceipt.mockRejectedValueOnce(new NetworkError('timeout', 'timeout exceeded'));
    await attachReceipt();

    await press('Try again');

    expect(await screen.findByText('View receipt')).toBeOnTheScreen();
    expect(picker.launchCameraAsync).toHaveBeenCalledTimes(1);
  });

  it('is disabled offline, with a message', async () => {
    const { device } = await openExpenseForm();

    device.setOffline(true);

    await screen.findByText('You’re offline. Attaching and scanning receipts need a connection.');
    expect(screen.getByRole('button', { name: 'Attach receipt' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Scan receipt' })).toBeDisabled();
  });

  it.each(['Attach receipt', 'Scan receipt'])(
    'opens the paywall when a free user presses %s',
    async (label) => {
      await openExpenseForm({ isPro: false });

      await press(label);

      expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
    },
  );
});

describe('scanning a receipt', () => {
  it('fills the items and the total', async () => {
    const { saveExpense } = await openExpenseForm();

    await scanReceipt();

    expect(await saveExpense()).toMatchObject({ amountMinor: 4800, items: SCAN.items });
  });

  it('asks for a check when the scan is not confident', async () => {
    await openExpenseForm();

    await scanReceipt({ ...SCAN, isConfident: false });

    expect(screen.getByText(/^Check this against the receipt/)).toBeOnTheScreen();
  });

  it('names the amount that the scanned total replaced', async () => {
    await openExpenseForm();
    await fillField('Amount', '50');

    await scanReceipt();

    expect(screen.getByText('The scanned total replaced your amount of $50.00.')).toBeOnTheScreen();
  });

  it('keeps the typed amount when no total is recognized', async () => {
    await openExpenseForm();
    await fillField('Amount', '50');

    await scanReceipt({ items: [], totalMinor: null, isConfident: false });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
  });

  it('saves a corrected item', async () => {
    const { saveExpense } = await openExpenseForm();
    await scanReceipt();

    await press(/^Salad/);
    await fillField('Price', '12.50');
    await press('Done');
    await screen.findByText('$12.50');

    expect((await saveExpense()).items).toMatchObject([
      { amountMinor: 3000 },
      { name: 'Salad', amountMinor: 1250 },
    ]);
  });

  it('saves an added discount as a negative item', async () => {
    const { saveExpense } = await openExpenseForm();
    await scanReceipt();

    await press('Add item');
    await fillField('Item name', 'Voucher');
    await fillField('Price', '5');
    fireEvent(screen.getByLabelText('This is a discount'), 'valueChange', true);
    await press('Done');
    await screen.findByText('Voucher');

    expect((await saveExpense()).items[2]).toEqual({
      name: 'Voucher',
      amountMinor: -500,
      personIds: [],
    });
  });

  it('deletes an item', async () => {
    const { saveExpense } = await openExpenseForm();
    await scanReceipt();

    await press(/^Steak/);
    await press('Delete item');

    expect((await saveExpense()).items).toMatchObject([{ name: 'Salad' }]);
  });

  it('refuses a price that is not a number', async () => {
    await openExpenseForm();
    await scanReceipt();

    await press(/^Salad/);
    await fillField('Price', 'ten');
    await press('Done');

    expect(await screen.findByText('Enter a number, like 12.50.')).toBeOnTheScreen();
  });

  it('copies a corrected total to the amount', async () => {
    await openExpenseForm();
    await scanReceipt();

    await press(/^Total/);
    await fillField('Receipt total', '52.25');
    await press('Done');

    await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('52.25'));
  });

  it('keeps the number of each item when the currency changes', async () => {
    const { saveExpense } = await openExpenseForm();
    await scanReceipt();

    await press(/^Currency/);
    await fillField('Search by name, code or sign', 'yen');
    await press('JPY, Japanese Yen', 'radio');

    expect(await saveExpense()).toMatchObject({
      amountMinor: 48,
      items: [{ amountMinor: 30 }, { amountMinor: 10 }],
    });
  });

  it('turns assigned items into an exact split that shares the tip in proportion', async () => {
    const { saveExpense } = await openExpenseForm();
    await scanReceipt();

    await press('Split by items');
    await press(/^Steak/, 'checkbox');
    await press(/^Ben/, 'radio');
    await press(/^Salad/, 'checkbox');
    await press('Use this split');

    expect(await saveExpense()).toMatchObject({
      splitMode: 'exact',
      shares: [{ owedMinor: 3600 }, { owedMinor: 1200 }],
    });
  });
});

describe('the receipt viewer', () => {
  async function openViewerAsFreeMember() {
    const ana = await createUser({ isPro: true });
    const ben = await createUser({ name: 'Ben' });
    const { data } = await ana.http.post('/receipts', await readReceiptFixture(), {
      headers: { 'Content-Type': 'image/png' },
    });
    const group = await ana.createGroup({ members: [ben] });
    await renderApp(
      ben,
      `/expense/${await ana.addExpense(group, { receiptUrl: data.receiptUrl })}`,
    );
    await press(/^View receipt/);
    return screen.findByLabelText('Receipt photo');
  }

  it('gives a free member an image source that the server accepts', async () => {
    const image = await openViewerAsFreeMember();

    const [{ uri, headers }] = image.props.source;

    expect((await axios.get(uri, { headers })).headers['content-type']).toBe('image/jpeg');
  });

  it('retries a failed download', async () => {
    fireEvent(await openViewerAsFreeMember(), 'error', { nativeEvent: { error: 'timed out' } });

    await press('Try again');

    expect(await screen.findByLabelText('Receipt photo')).toBeOnTheScreen();
  });

  it('says that a deleted receipt is gone', async () => {
    await renderApp(await createUser(), `/receipt?receiptUrl=/images/${uuidv7()}`);

    expect(await screen.findByText('This receipt is no longer available')).toBeOnTheScreen();
  });

  it.each(['/receipt', '/receipt?receiptUrl=/sync'])('refuses the link %s', async (path) => {
    await renderApp(await createUser(), path);

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});
