import { usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { CausePicker } from '../../components/CausePicker';
import { ConcernPicker } from '../../components/ConcernPicker';
import { Dialog } from '../../components/Dialog';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { selectProfile } from '../../store/profile/selectors';
import { updateProfile } from '../../store/profile/thunks';

function hasSameIds(firstIds, secondIds) {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}

export function ConcernsEditorScreen({ navigation }) {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const [concerns, setConcerns] = useState(profile.concerns);
  const [causes, setCauses] = useState(profile.causes);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const hasChanges = !hasSameIds(concerns, profile.concerns) || !hasSameIds(causes, profile.causes);
  const hasConcern = concerns.length > 0;

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  // Leaves one render after saving, when usePreventRemove no longer blocks it.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function handleSave() {
    dispatch(updateProfile({ concerns, causes }));
    setIsSaved(true);
  }

  const footer = (
    <>
      {!hasConcern && <FieldError message="Choose at least one concern." />}
      <Button label="Save" disabled={!hasConcern} onPress={handleSave} />
    </>
  );

  return (
    <Screen title="Concerns and causes" onBack={navigation.goBack} footer={footer}>
      <SectionHeading title="Concerns" detail="One or more" />
      <ConcernPicker value={concerns} onChange={setConcerns} />
      <SectionHeading title="Causes" detail="Optional" />
      <CausePicker value={causes} onChange={setCauses} />
      {blockedAction && (
        <Dialog
          icon={TriangleAlert}
          tone="warning"
          title="Discard your changes?"
          message="Your concerns and causes will stay as they were."
          onClose={() => setBlockedAction(null)}
          actions={[
            { label: 'Keep editing', onPress: () => setBlockedAction(null) },
            {
              label: 'Discard',
              variant: 'secondary',
              onPress: () => navigation.dispatch(blockedAction),
            },
          ]}
        />
      )}
    </Screen>
  );
}
