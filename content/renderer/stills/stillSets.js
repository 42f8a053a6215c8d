import { COACH_APPEARANCES } from '../coach/appearances.js';
import { ICONS, renderIcon } from './icons.js';
import { renderPortrait } from './portrait.js';
import { listThumbnails, renderThumbnail } from './thumbnail.js';

const WEBP_QUALITY = 90;

/** Each still is { path, encode }: a path from the repository root, and its content's encoder. */
export const STILL_SETS = {
  portraits: Object.entries(COACH_APPEARANCES).map(([coachId, appearance]) => ({
    path: `content/media/portraits/${coachId}.webp`,
    encode: () => renderPortrait(appearance).encode('webp', WEBP_QUALITY),
  })),
  thumbnails: listThumbnails().map((thumbnail) => ({
    path: `content/media/thumbnails/${thumbnail.name}.webp`,
    encode: () => renderThumbnail(thumbnail).encode('webp', WEBP_QUALITY),
  })),
  icons: ICONS.map((icon) => ({
    path: `app/assets/${icon.name}.png`,
    encode: () => renderIcon(icon).encode('png'),
  })),
};
