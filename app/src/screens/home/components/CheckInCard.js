import { isDistressed } from '@leeway/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { CalmNowOffer } from '../../../components/CalmNowOffer';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { selectHasCurrentCheckIn, selectLatestCheckIn } from '../../../store/checkIns/selectors';
import { submitCheckIn } from '../../../store/checkIns/thunks';
import { CheckInForm } from './CheckInForm';
import { CheckInSummary } from './CheckInSummary';

export function CheckInCard() {
  const dispatch = useDispatch();
  const latestCheckIn = useSelector(selectLatestCheckIn);
  const hasCurrentCheckIn = useSelector(selectHasCurrentCheckIn);
  const [isEditing, setIsEditing] = useState(false);

  function handleSubmit(answers) {
    dispatch(submitCheckIn({ ...answers, source: 'home' }));
    setIsEditing(false);
    AccessibilityInfo.announceForAccessibility('Check-in saved');
  }

  if (hasCurrentCheckIn && !isEditing) {
    return (
      <Card>
        <CheckInSummary checkIn={latestCheckIn} onUpdate={() => setIsEditing(true)} />
        {isDistressed(latestCheckIn) && <CalmNowOffer />}
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeading title="How do you feel?" />
      <CheckInForm onSubmit={handleSubmit} />
      {latestCheckIn && <CheckInSummary checkIn={latestCheckIn} />}
    </Card>
  );
}
