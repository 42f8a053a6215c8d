import {
  getSlotToggleKey,
  hasQuietHoursConflict,
  isSlotEnabled,
  REMINDER_SLOTS,
} from '@leeway/domain';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { updateProfile } from '../../../store/profile/thunks';
import { selectPushPermission, selectReminderSettings } from '../../../store/reminders/selectors';
import { refreshPushPermission, requestPushPermission } from '../../../store/reminders/thunks';
import { formatReminderTime } from '../formatReminderTime';
import { PushPermissionNotice } from './PushPermissionNotice';
import { ReminderRow } from './ReminderRow';
import { SettingsGroup } from './SettingsGroup';

function formatQuietHours({ evening, morning }) {
  return `${formatReminderTime(evening)} to ${formatReminderTime(morning)}`;
}

function describeConflict(settings) {
  return (
    `Not changed: a day reminder at ${formatReminderTime(settings.day)} would fall in your quiet ` +
    `hours, ${formatQuietHours(settings)}. Choose another time, or keep the day reminder off.`
  );
}

export function RemindersGroup() {
  const dispatch = useDispatch();
  const settings = useSelector(selectReminderSettings);
  const permission = useSelector(selectPushPermission);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    dispatch(refreshPushPermission());
  }, [dispatch]);

  function saveChanges(changes) {
    const nextSettings = { ...settings, ...changes };
    if (hasQuietHoursConflict(nextSettings)) {
      setErrorMessage(describeConflict(nextSettings));
      return;
    }
    setErrorMessage(null);
    dispatch(updateProfile({ reminders: nextSettings }));
  }

  function toggleSlot(slot, isEnabled) {
    saveChanges({ [getSlotToggleKey(slot)]: isEnabled });
    if (isEnabled && permission === 'undetermined') {
      dispatch(requestPushPermission());
    }
  }

  const footer = errorMessage ? (
    <FieldError message={errorMessage} />
  ) : (
    <AppText variant="label" color="textSecondary">
      {`Quiet hours: ${formatQuietHours(settings)}`}
    </AppText>
  );

  return (
    <SettingsGroup title="Reminders" notice={<PushPermissionNotice />} footer={footer}>
      {REMINDER_SLOTS.map((slot) => (
        <ReminderRow
          key={slot}
          slot={slot}
          time={settings[slot]}
          isEnabled={isSlotEnabled(settings, slot)}
          disabled={permission === 'denied'}
          onTimeChange={(time) => saveChanges({ [slot]: time })}
          onToggle={(isEnabled) => toggleSlot(slot, isEnabled)}
        />
      ))}
    </SettingsGroup>
  );
}
