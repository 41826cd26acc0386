import { Directory, Paths } from 'expo-file-system';

import type { FileSystem } from '@/lib/services/FileSystem';
import { createExpoFileSystem } from '@/services/native/createExpoFileSystem';

// These tests run on expo-file-system's own in-memory mock of its native module.
let fileSystem: FileSystem;
let rootCount = 0;

beforeEach(async () => {
  fileSystem = createExpoFileSystem(new Directory(Paths.document, `root-${rootCount++}`));
  await fileSystem.writeFile('library/a.json', 'first');
});

it('creates parent directories when writing', async () => {
  await expect(fileSystem.readText('library/a.json')).resolves.toBe('first');
});

it('replaces a longer file completely', async () => {
  await fileSystem.writeFile('library/a.json', 'x');

  await expect(fileSystem.readText('library/a.json')).resolves.toBe('x');
});

it('moves a file', async () => {
  await fileSystem.moveFile('library/a.json', 'library/b.json');

  await expect(fileSystem.listDirectory('library')).resolves.toEqual([
    { name: 'b.json', isDirectory: false, byteLength: 5 },
  ]);
});

it('rejects a move onto an existing file', async () => {
  await fileSystem.writeFile('library/b.json', 'second');

  await expect(fileSystem.moveFile('library/a.json', 'library/b.json')).rejects.toThrow();
});

it('rejects a read of a missing file', async () => {
  await expect(fileSystem.readText('missing.json')).rejects.toThrow();
});

it('deletes a directory with its files', async () => {
  await fileSystem.deleteDirectory('library');

  await expect(fileSystem.hasFile('library/a.json')).resolves.toBe(false);
});

it.each(['deleteFile', 'deleteDirectory'] as const)(
  'ignores %s of a missing path',
  async (method) => {
    await expect(fileSystem[method]('missing')).resolves.toBeUndefined();
  }
);

it('lists nothing in a missing directory', async () => {
  await expect(fileSystem.listDirectory('missing')).resolves.toEqual([]);
});
