import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { refreshHealth } from '../store/health/thunks';
import { selectReminderClass } from '../store/reminders/selectors';
import { useOpenClass } from './useOpenClass';

/** Opens the class of each tapped reminder, including the one that launched the app. */
export function useReminderNavigation() {
  const { push } = useServices();
  const store = useStore();
  const openClass = useOpenClass();

  const openReminder = useEffectEvent(({ classId }) => {
    const videoClass = selectReminderClass(store.getState(), classId);
    if (videoClass) {
      openClass(videoClass);
    }
    store.dispatch(refreshHealth());
  });

  useEffect(() => push.addOpenListener((reminder) => openReminder(reminder)), [push]);
}
