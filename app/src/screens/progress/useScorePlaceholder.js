import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Unplug from 'lucide-react-native/icons/unplug';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { selectAccessStatus } from '../../store/entitlement/selectors';
import {
  selectHealthAccess,
  selectHealthReadStatus,
  selectScoreCardState,
} from '../../store/health/selectors';
import { refreshHealth } from '../../store/health/thunks';
import { describeAccessProblem } from '../health/accessProblems';
import { useOpenHealthSettings } from '../health/useOpenHealthSettings';

/**
 * Returns the { icon, isLoading, title, hint, actionLabel, onAction } to show instead of the score,
 * or null when there is a score to show.
 */
export function useScorePlaceholder() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { storeName } = useServices().healthSource;
  const cardState = useSelector(selectScoreCardState);
  const healthAccess = useSelector(selectHealthAccess);
  const readStatus = useSelector(selectHealthReadStatus);
  const isUnverified = useSelector(selectAccessStatus) === 'unverified';
  const openHealthPermission = () => navigation.navigate('HealthPermission');
  const openHealthSettings = useOpenHealthSettings();

  const reconnectAction = { actionLabel: 'Reconnect health data', onAction: openHealthPermission };
  const actionsByAccess = {
    denied: reconnectAction,
    updateRequired: { actionLabel: `Get ${storeName}`, onAction: openHealthSettings },
  };

  const emptyPlaceholders = {
    pending: { isLoading: true, title: 'Mental Fitness score', hint: `Reading ${storeName}…` },
    failed: {
      icon: Unplug,
      title: `Leeway couldn’t read ${storeName}`,
      hint: 'This usually clears up in a moment.',
      actionLabel: 'Try again',
      onAction: () => dispatch(refreshHealth()),
    },
    // iOS reports a denial as an empty store, so this state offers the reconnect link too.
    succeeded: {
      icon: Moon,
      title: 'Your score appears after your first night of data',
      hint: 'Already tracking? Check that Leeway has access.',
      ...reconnectAction,
    },
  };

  return {
    connect: {
      icon: HeartPulse,
      title: 'Mental Fitness score',
      hint: 'Your sleep, stress and activity in one daily number.',
      actionLabel: 'Connect health data',
      onAction: openHealthPermission,
    },
    reconnect: {
      icon: Unplug,
      ...describeAccessProblem(healthAccess, storeName),
      ...actionsByAccess[healthAccess],
    },
    locked: {
      icon: Lock,
      title: 'Mental Fitness score',
      hint: isUnverified
        ? 'Go online so that Leeway can confirm your subscription.'
        : 'See your sleep, stress and activity with Leeway Plus.',
      actionLabel: isUnverified ? 'Confirm subscription' : 'Unlock your score',
      onAction: () => navigation.navigate('Paywall'),
    },
    empty: emptyPlaceholders[readStatus],
    score: null,
  }[cardState];
}
