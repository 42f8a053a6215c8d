import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { selectChosenCoach } from '../../store/profile/selectors';
import { updateProfile } from '../../store/profile/thunks';
import { CoachPicker } from './components/CoachPicker';

export function CoachPickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const savedCoachId = useSelector(selectChosenCoach)?.id ?? null;
  const [coachId, setCoachId] = useState(savedCoachId);

  function saveCoach() {
    dispatch(updateProfile({ coachId }));
    navigation.goBack();
  }

  return (
    <Screen
      title="Change coach"
      onBack={navigation.goBack}
      footer={<Button label="Save" disabled={coachId === savedCoachId} onPress={saveCoach} />}
    >
      <ScreenIntro title="Who suits you?">
        You’ll see more of their classes on Home. Your history stays as it is.
      </ScreenIntro>
      <CoachPicker value={coachId} onChange={setCoachId} />
    </Screen>
  );
}
