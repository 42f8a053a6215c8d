import { Dialog } from '@leeway/app/src/components/Dialog';
import { useState } from 'react';

const INPUT_STYLE = { alignSelf: 'center', fontSize: 24, padding: 8 };

export function PreviewTimePicker({ label, value, onConfirm, onCancel }) {
  const [time, setTime] = useState(value);
  const actions = [
    { label: 'Save', onPress: () => onConfirm(time), disabled: time === '' },
    { label: 'Cancel', onPress: onCancel, variant: 'secondary' },
  ];

  return (
    <Dialog title={label} actions={actions} onClose={onCancel}>
      <input
        type="time"
        aria-label={label}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={INPUT_STYLE}
      />
    </Dialog>
  );
}
