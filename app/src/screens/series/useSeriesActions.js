import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { selectHasEntitlement } from '../../store/entitlement/selectors';
import { activateSeries } from '../../store/seriesProgress/thunks';

export function useSeriesActions(series) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasEntitlement = useSelector(selectHasEntitlement);

  /** Opens the series' days, through the Paywall for a member without access. */
  function openSeries() {
    const params = { seriesId: series.id };
    if (hasEntitlement) {
      navigation.navigate('SeriesDetail', params);
    } else {
      navigation.navigate('Paywall', { destination: { name: 'SeriesDetail', params } });
    }
  }

  /** Playing a day starts the series, or resumes one that was left. */
  function playDay(dayNumber) {
    dispatch(activateSeries(series.id));
    navigation.navigate('Player', { classId: series.classIds[dayNumber - 1] });
  }

  return { openSeries, playDay };
}
