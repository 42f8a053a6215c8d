import {
  activateSeriesProgress,
  advanceSeriesProgress,
  getNextUpdatedAt,
  mergeSeriesProgress,
} from '@leeway/domain';

import { fetchSeriesProgress } from '../../services/seriesProgressApi';
import { selectSeriesById } from '../catalog/selectors';
import { saveAndQueue } from '../syncQueue/thunks';
import { selectAllSeriesProgress, selectSeriesProgress } from './selectors';
import { seriesProgressSaved } from './slice';

function saveSeriesProgress(progress) {
  const updatedAt = getNextUpdatedAt(progress, new Date());
  return saveAndQueue(seriesProgressSaved({ ...progress, updatedAt }), {
    operation: 'putSeriesProgress',
    recordKey: `seriesProgress:${progress.seriesId}`,
  });
}

/** Starts or resumes the series. Dispatch it whenever the member plays one of its days. */
export function activateSeries(seriesId) {
  return (dispatch, getState) => {
    const series = selectSeriesById(getState(), seriesId);
    const progress = selectSeriesProgress(getState(), seriesId);
    dispatch(saveSeriesProgress(activateSeriesProgress({ series, progress, now: new Date() })));
  };
}

export function leaveSeries(seriesId) {
  return (dispatch, getState) => {
    const progress = selectSeriesProgress(getState(), seriesId);
    dispatch(saveSeriesProgress({ ...progress, state: 'abandoned' }));
  };
}

/** Advances each series whose next day is session's class. Returns the ids of those completed. */
export function completeSeriesDays(session) {
  return (dispatch, getState) => {
    const advancedProgress = selectAllSeriesProgress(getState())
      .map((progress) => {
        const series = selectSeriesById(getState(), progress.seriesId);
        return series && advanceSeriesProgress({ series, progress, session });
      })
      .filter(Boolean);
    advancedProgress.forEach((progress) => dispatch(saveSeriesProgress(progress)));
    return advancedProgress
      .filter(({ state }) => state === 'completed')
      .map(({ seriesId }) => seriesId);
  };
}

export function pullSeriesProgress() {
  return async (dispatch, getState, { httpClient }) => {
    const { items } = await fetchSeriesProgress(httpClient);
    for (const remoteProgress of items) {
      const localProgress = selectSeriesProgress(getState(), remoteProgress.seriesId);
      const series = selectSeriesById(getState(), remoteProgress.seriesId);
      const progress =
        localProgress && series
          ? mergeSeriesProgress(localProgress, remoteProgress, series.days)
          : remoteProgress;
      dispatch(seriesProgressSaved(progress));
    }
  };
}
