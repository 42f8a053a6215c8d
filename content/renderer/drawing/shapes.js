import { Path2D } from '@napi-rs/canvas';

import { addOpacity } from './color.js';
import { toRadians } from './interpolation.js';

/** Fills pathData, which uses the SVG path syntax. */
export function fillPath(context, pathData, fillStyle) {
  context.fillStyle = fillStyle;
  context.fill(new Path2D(pathData));
}

function setStroke(context, color, width) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
}

export function strokePath(context, pathData, color, width) {
  setStroke(context, color, width);
  context.stroke(new Path2D(pathData));
}

export function fillEllipse(context, x, y, radiusX, radiusY, fillStyle) {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillCircle(context, x, y, radius, fillStyle) {
  fillEllipse(context, x, y, radius, radius, fillStyle);
}

/** Angles are in degrees, clockwise from the positive x axis. The default is a full circle. */
export function strokeArc(context, { x, y, radius, startAngle = 0, endAngle = 360 }, color, width) {
  setStroke(context, color, width);
  context.beginPath();
  context.arc(x, y, radius, toRadians(startAngle), toRadians(endAngle));
  context.stroke();
}

export function fillRectangle(context, { x, y, width, height, radius = 0 }, fillStyle) {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

/** Fills a segment with round ends whose radius tapers from startRadius to endRadius. */
export function fillCapsule(context, start, end, startRadius, endRadius, fillStyle) {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  context.fillStyle = fillStyle;
  context.beginPath();
  context.arc(start.x, start.y, startRadius, angle + Math.PI / 2, angle + (3 * Math.PI) / 2);
  context.arc(end.x, end.y, endRadius, angle - Math.PI / 2, angle + Math.PI / 2);
  context.fill();
}

export function fillGlow(context, { x, y, radius }, color, opacity) {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, addOpacity(color, opacity));
  gradient.addColorStop(0.5, addOpacity(color, opacity * 0.35));
  gradient.addColorStop(1, addOpacity(color, 0));
  fillCircle(context, x, y, radius, gradient);
}

export function createVerticalGradient(context, top, bottom, colors) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** Calls draw with the origin at x, y. rotation is in degrees, clockwise. */
export function drawTransformed(context, transform, draw) {
  const { x = 0, y = 0, rotation = 0, scale = 1, scaleX = 1, opacity = 1 } = transform;
  if (opacity <= 0) {
    return;
  }
  context.save();
  context.translate(x, y);
  context.rotate(toRadians(rotation));
  context.scale(scale * scaleX, scale);
  context.globalAlpha *= opacity;
  draw();
  context.restore();
}

export function drawClipped(context, pathData, draw) {
  context.save();
  context.clip(new Path2D(pathData));
  draw();
  context.restore();
}

/** Calls draw(side) for the left (-1, reflected about x = 0) and the right (1). */
export function drawBothSides(context, draw) {
  for (const side of [-1, 1]) {
    drawTransformed(context, { scaleX: side }, () => draw(side));
  }
}
