import { File, Paths } from 'expo-file-system';
import { CodedError } from 'expo-modules-core';
import { printAsync, printToFileAsync } from 'expo-print';

import { print } from './print';

jest.mock('expo-print');

const DOCUMENT = { name: 'ZUR-000001.pdf', html: '<p>Receipt</p>' };
const temporaryFile = new File(Paths.cache, 'random.pdf');

beforeEach(() => {
  temporaryFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: temporaryFile.uri, numberOfPages: 1 });
});

it('gives the PDF the requested name', async () => {
  const file = new File((await print.createPdf(DOCUMENT)).uri);

  expect([file.name, await file.text()]).toEqual([DOCUMENT.name, '%PDF']);
});

it('passes the page margins, which iOS does not read from the document', async () => {
  await print.createPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ margins: { top: 40, right: 40, bottom: 40, left: 40 } }),
  );
});

it('leaves no copy that sign-out would miss', async () => {
  await print.createPdf(DOCUMENT);

  expect(temporaryFile.exists).toBe(false);
});

it('tolerates a dismissed print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValue(new CodedError('ERR_PRINT_INCOMPLETE', 'Dismissed.'));

  await expect(print.printFile(await print.createPdf(DOCUMENT))).resolves.toBeUndefined();
});
