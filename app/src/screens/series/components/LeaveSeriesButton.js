import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { leaveSeries } from '../../../store/seriesProgress/thunks';

export function LeaveSeriesButton({ seriesId }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      <Button label="Leave series" variant="text" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          icon={DoorOpen}
          title="Leave this series?"
          message="Your completed days are kept, and you can pick it up again at any time."
          actions={[
            { label: 'Leave', onPress: () => dispatch(leaveSeries(seriesId)) },
            { label: 'Keep going', variant: 'secondary', onPress: closeDialog },
          ]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
