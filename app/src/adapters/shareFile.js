import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/**
 * Writes content to a file and opens the share sheet. The file stays until deleteSharedFiles runs,
 * because on Android the receiving app can read it after the sheet has closed.
 */
export async function shareFile({ fileName, mimeType, content }) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes every file that shareFile has written. */
export async function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}
