import { CloudStorage } from 'react-native-cloud-storage';

import { createICloudDirectory } from '@/services/native/createICloudDirectory';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ discoverFiles: async () => ['remote.json'] }),
}));
jest.mock('react-native-cloud-storage', () => ({
  CloudStorage: { readdir: jest.fn(), readFile: jest.fn(), writeFile: jest.fn() },
}));

const cloudStorage = jest.mocked(CloudStorage);
const directory = createICloudDirectory();

it('lists local files, placeholders and files that only the metadata query knows', async () => {
  cloudStorage.readdir.mockResolvedValue(['local.json', '.pending.json.icloud']);

  await expect(directory.listFileNames()).resolves.toEqual([
    'local.json',
    'pending.json',
    'remote.json',
  ]);
});

it.each(['ERR_FILE_NOT_FOUND', 'ERR_READ_ERROR', 'ERR_FILE_NOT_DOWNLOADABLE'])(
  'treats %s as a file that is still to arrive',
  async (code) => {
    cloudStorage.readFile.mockRejectedValue({ code });

    await expect(directory.readFile('a.json')).resolves.toBeNull();
  }
);

it('reports a missing container as an unavailable account rather than an empty directory', async () => {
  cloudStorage.readdir.mockRejectedValue({ code: 'ERR_DIRECTORY_NOT_FOUND' });

  await expect(directory.listFileNames()).rejects.toMatchObject({ reason: 'accountUnavailable' });
});

it('reports a write error as a refusal', async () => {
  cloudStorage.writeFile.mockRejectedValue({ code: 'ERR_WRITE_ERROR' });

  await expect(directory.writeFile('a.json', '{}')).rejects.toMatchObject({ reason: 'refused' });
});
