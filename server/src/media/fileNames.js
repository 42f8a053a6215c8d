import path from 'node:path';

export const MEDIA_URL_PREFIX = '/media/';

// No separator and no leading dot, so a name can only refer to a file directly in the directory.
const FILE_NAME_PATTERN = /^[A-Za-z0-9][\w.-]{0,199}$/;

const MEDIA_KINDS_BY_EXTENSION = {
  '.jpeg': 'image',
  '.jpg': 'image',
  '.mp4': 'video',
  '.png': 'image',
  '.vtt': 'captions',
  '.webp': 'image',
};

/** Returns 'image', 'video' or 'captions', or null when /media would not serve fileName. */
export function getMediaKind(fileName) {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    return null;
  }
  return MEDIA_KINDS_BY_EXTENSION[path.extname(fileName)] ?? null;
}
