import { Directory, File, Paths } from 'expo-file-system';
import { CodedError } from 'expo-modules-core';

import { files } from './files';

const EXPORT = { name: 'export.json', mimeType: 'application/json', content: '{"name":"ሰላም"}' };

it('replaces a file of the same name', async () => {
  await files.writeFile({ ...EXPORT, content: 'older content that is longer than the newer' });

  const { uri } = await files.writeFile(EXPORT);

  expect(await new File(uri).text()).toBe(EXPORT.content);
});

it('copies a file to the picked directory', async () => {
  const directory = new Directory(Paths.document);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

  await files.saveFile(await files.writeFile(EXPORT));

  expect(await new File(directory, EXPORT.name).text()).toBe(EXPORT.content);
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'returns false after %s',
  async (code) => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(new CodedError(code, 'Cancelled.'));

    expect(await files.saveFile(await files.writeFile(EXPORT))).toBe(false);
  },
);

it('deletes the written files', async () => {
  const { uri } = await files.writeFile(EXPORT);

  await files.deleteAllFiles();

  expect(new File(uri).exists).toBe(false);
});
