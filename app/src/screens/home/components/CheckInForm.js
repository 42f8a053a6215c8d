import { isDistressed } from '@leeway/domain';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { CalmNowOffer } from '../../../components/CalmNowOffer';
import { RatingScale } from '../../../components/RatingScale';

/** Shows the stress scale only once a mood is chosen, so that the classes below stay in view. */
export function CheckInForm({ onSubmit }) {
  const [mood, setMood] = useState(null);
  const [stress, setStress] = useState(null);

  return (
    <>
      <RatingScale variant="mood" value={mood} onChange={setMood} />
      {mood !== null && (
        <>
          <RatingScale
            variant="stress"
            label="And how stressed are you?"
            value={stress}
            onChange={setStress}
          />
          <Button
            label="Check in"
            disabled={stress === null}
            onPress={() => onSubmit({ mood, stress })}
          />
        </>
      )}
      {isDistressed({ mood, stress }) && <CalmNowOffer />}
    </>
  );
}
