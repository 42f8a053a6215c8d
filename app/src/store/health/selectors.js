import { computeScoreDays, getScoreCardState, summarizeLatestScore } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '../device/selectors';
import { selectHasEntitlement } from '../entitlement/selectors';

export const selectHealthAccess = (state) => state.health.access;
export const selectHealthDays = (state) => state.health.days;

/** 'pending' until the first read since launch, or a retry, ends; then 'succeeded' or 'failed'. */
export const selectHealthReadStatus = (state) => state.health.transient.readStatus;

export const selectHasAnsweredHealthPrompt = (state) =>
  selectHealthAccess(state) !== 'notRequested';

export const selectHasRequestedHealthAccess = (state) =>
  selectHasAnsweredHealthPrompt(state) && selectHealthAccess(state) !== 'skipped';

export const selectLatestScore = createSelector(
  [selectHealthDays, selectToday],
  summarizeLatestScore,
);

export const selectScoreCardState = (state) =>
  getScoreCardState({
    healthAccess: selectHealthAccess(state),
    hasEntitlement: selectHasEntitlement(state),
    hasScore: selectLatestScore(state) !== null,
  });

export const selectHealthExport = createSelector([selectHealthDays], (healthDays) => {
  const scoreDays =
    healthDays.length === 0
      ? []
      : computeScoreDays(healthDays, healthDays[0].date, healthDays.at(-1).date);
  return { healthDays, scoreDays: scoreDays.filter(({ total }) => total !== null) };
});
