import { clamp, interpolate } from './interpolation.js';

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function formatChannel(value) {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Mixes two #RRGGBB colours. A ratio of 0 returns startColor and 1 returns endColor. */
export function mixColors(startColor, endColor, ratio) {
  const endChannels = parseChannels(endColor);
  const channels = parseChannels(startColor).map((channel, index) =>
    interpolate(channel, endChannels[index], ratio),
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Darkens towards a deep violet, because black makes shadows look grey. */
export function darkenColor(color, ratio) {
  return mixColors(color, '#1C1030', ratio);
}

export function lightenColor(color, ratio) {
  return mixColors(color, '#FFFFFF', ratio);
}

export function addOpacity(color, opacity) {
  return `${color}${formatChannel(clamp(opacity) * 255)}`;
}
