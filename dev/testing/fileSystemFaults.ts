import type { FileSystem } from '@/lib/services/FileSystem';

/**
 * Returns a view of `fileSystem` on which the process is killed during mutation `failingStepIndex`:
 * an interrupted write leaves half its content, and no later mutation has any effect.
 */
export function createInterruptedFileSystem(fileSystem: FileSystem, failingStepIndex: number) {
  let stepCount = 0;

  async function runStep(mutate: () => Promise<void>, mutatePartially?: () => Promise<void>) {
    const stepIndex = stepCount++;
    if (stepIndex < failingStepIndex) return mutate();
    if (stepIndex === failingStepIndex) await mutatePartially?.();
    throw new Error(`Process killed at stepIndex ${failingStepIndex}`);
  }

  const interruptedFileSystem: FileSystem = {
    ...fileSystem,
    writeFile: (path, content) =>
      runStep(
        () => fileSystem.writeFile(path, content),
        () => fileSystem.writeFile(path, content.slice(0, content.length / 2))
      ),
    moveFile: (sourcePath, destinationPath) =>
      runStep(() => fileSystem.moveFile(sourcePath, destinationPath)),
    deleteFile: (path) => runStep(() => fileSystem.deleteFile(path)),
    deleteDirectory: (path) => runStep(() => fileSystem.deleteDirectory(path)),
  };
  return { ...interruptedFileSystem, wasInterrupted: () => stepCount > failingStepIndex };
}

/** Makes every write truncate its file and reject, as on a full disk. Returns the spy. */
export function simulateFullDisk(fileSystem: FileSystem) {
  const { writeFile } = fileSystem;
  return jest.spyOn(fileSystem, 'writeFile').mockImplementation(async (path) => {
    await writeFile(path, '');
    throw new Error(`ENOSPC: no space left for path "${path}"`);
  });
}

/** Returns the text of every file under `directory`, by path. */
export async function readAllFiles(
  fileSystem: FileSystem,
  directory = ''
): Promise<Record<string, string>> {
  const files: Record<string, string> = {};
  for (const { name, isDirectory } of await fileSystem.listDirectory(directory)) {
    const path = directory ? `${directory}/${name}` : name;
    if (isDirectory) Object.assign(files, await readAllFiles(fileSystem, path));
    else files[path] = await fileSystem.readText(path);
  }
  return files;
}
