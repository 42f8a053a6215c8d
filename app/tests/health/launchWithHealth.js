import { createFakeHealth } from '@leeway/dev/fakeHealth';
import { buildHealthDaysUntil } from '@leeway/domain/tests/builders';

import { launchSignedInApp } from '../support/app';

/** A Tuesday. */
export const TODAY = '2026-05-12';

/**
 * Launches a subscriber's app on Home after pressing Allow on the health permission screen.
 * `days` or `dataset` fills the fake health store; other options go to launchSignedInApp.
 */
export async function launchWithHealth({
  now = `${TODAY}T12:00+01:00`,
  access = 'granted',
  dataset = 'fixedDay',
  days,
  ...options
} = {}) {
  jest.setSystemTime(new Date(now));
  const healthSource = createFakeHealth();
  healthSource.setAccess(access);
  if (days) {
    healthSource.setDays(days);
  } else {
    healthSource.setDataset(dataset);
  }
  const app = await launchSignedInApp({
    isSubscriber: true,
    healthAnswer: 'Allow',
    services: { healthSource },
    ...options,
  });
  return { ...app, healthSource };
}

/** Returns consecutive HealthDay records that end on TODAY. A null entry leaves a gap. */
export function buildHealthHistory(metricsList) {
  return buildHealthDaysUntil(TODAY, metricsList).filter((day, index) => metricsList[index]);
}
