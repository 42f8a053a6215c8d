import { clampNumber, interpolateNumber } from './interpolation.js';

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
    interpolateNumber(channel, endChannels[index], ratio),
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
  return `${color}${formatChannel(clampNumber(opacity) * 255)}`;
}

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
