import { formatRelativeTime } from './dateFormat.js';
import { isolateTextParts } from './textDirection.js';

/** `Ana Ruiz · 2h ago` */
export function formatAttribution({ displayName }, time, timeOptions) {
  return isolateTextParts(`${displayName} · ${formatRelativeTime(time, timeOptions)}`);
}

export function getShortName({ displayName, isDeleted }) {
  return isDeleted ? displayName : displayName.split(' ')[0];
}
