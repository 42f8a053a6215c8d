import { pressButton, pressControl } from './app';

export async function submitHomeCheckIn({ mood, stress }) {
  await pressControl('radio', new RegExp(`^Mood ${mood}`));
  await pressControl('radio', new RegExp(`^Stress ${stress}`));
  await pressButton('Check in');
}
