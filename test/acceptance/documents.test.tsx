import { act, screen, waitFor } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';

import type { LocalFile } from '@/platform/adapters';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createMemberWithPayment } from '../support/records';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab, pressButton } from '../support/screens';

const server = setUpDevServer();

async function openLedger(displayName?: string): Promise<FakeDevice> {
  const member = await createMemberWithPayment(server, displayName);
  const device = await renderApp(server, { member });
  await openTab('Ledger');
  await screen.findByText('-600');
  return device;
}

async function openReceipt(displayName?: string): Promise<FakeDevice> {
  const device = await openLedger(displayName);
  await pressButton(/Payment to 2 groups/);
  await screen.findByText('How it was split');
  return device;
}

/** Returns the text of the server's PDF, or the HTML of an offline copy. */
async function readDeliveredFile(
  device: FakeDevice,
  adapterMethod: jest.Mock<Promise<unknown>, [LocalFile]>,
): Promise<string> {
  await waitFor(() => expect(adapterMethod).toHaveBeenCalled());
  const content = device.writtenFiles.get(adapterMethod.mock.lastCall![0].uri)!.content;
  return typeof content === 'string'
    ? content
    : execFileSync('pdftotext', ['-layout', '-', '-'], { input: content, encoding: 'utf8' });
}

async function shareDocument(device: FakeDevice): Promise<string> {
  await pressButton('Share');
  return readDeliveredFile(device, device.share.shareFile);
}

describe('a receipt', () => {
  it("is shared as the server's PDF", async () => {
    const device = await openReceipt();

    expect(await shareDocument(device)).toMatch(/Payment receipt[^]*Total +600/);
  });

  it('is downloaded under its number', async () => {
    await openReceipt();

    await pressButton('Download');

    expect(await screen.findByText(/^Saved ZUR-\d{6}\.pdf$/)).toBeOnTheScreen();
  });

  it('is printed', async () => {
    const device = await openReceipt();

    await pressButton('Print');

    expect(await readDeliveredFile(device, device.print.printFile)).toContain('Payment receipt');
  });

  it('reports a failure to write the file', async () => {
    const device = await openReceipt();
    device.files.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Share');

    expect(await screen.findByText(/document couldn't be prepared/)).toBeOnTheScreen();
  });

  it('is shared offline as a copy with the same figures', async () => {
    const device = await openReceipt();
    act(() => device.setConnected(false));

    expect(await shareDocument(device)).toMatch(/Offline copy.*600 birr.*Office Equb.*>100</s);
  });

  it('keeps markup in a name as text in the offline copy', async () => {
    const device = await openReceipt('<b>x</b>');
    act(() => device.setConnected(false));

    const html = await shareDocument(device);

    expect(html).toContain('&#60;b&#62;x&#60;/b&#62;');
    expect(html).not.toContain('<b>');
  });

  it('falls back to the copy when the server stops answering', async () => {
    const device = await openReceipt();
    await server.stop();

    const html = await shareDocument(device).finally(() => server.start());

    expect(html).toContain('Offline copy');
  });
});

describe('a statement', () => {
  it('covers this month with totals by group', async () => {
    const device = await openLedger();
    await pressButton('Statement');

    expect(await shareDocument(device)).toMatch(/Merkato Traders +500[^]*Office Equb +100/);
  });

  it('covers the chosen period only', async () => {
    const device = await openLedger();
    await pressButton('Statement');

    await pressButton('Last month');

    expect(await shareDocument(device)).toContain('no confirmed transactions in this period');
  });

  it('keeps its number when it is printed after being shared', async () => {
    const device = await openLedger();
    await pressButton('Statement');
    const sharedText = await shareDocument(device);

    await pressButton('Print');

    expect(await readDeliveredFile(device, device.print.printFile)).toBe(sharedText);
  });

  it('is copied offline from the cached ledger', async () => {
    const device = await openLedger();
    act(() => device.setConnected(false));
    await pressButton('Statement');

    expect(await shareDocument(device)).toMatch(/Offline copy.*Office Equb · Round 1.*-100/s);
  });
});
