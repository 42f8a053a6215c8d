import { URGENT_CARE_ADVICE } from '@leeway/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { CompletionView } from '../../../components/CompletionView';
import { CrisisLine } from '../../../components/CrisisLine';
import { useAnnouncement } from '../../../components/useAnnouncement';

const TITLE = 'You made some room';

export function ExerciseCompletion({ icon, metrics, onRepeat, onClose }) {
  useAnnouncement(`Finished. ${TITLE}`);

  return (
    <CompletionView
      icon={icon}
      title={TITLE}
      message="It’s fine to need another round."
      metrics={metrics}
    >
      <ButtonRow>
        <Button label="Go again" variant="secondary" onPress={onRepeat} />
        <Button label="Done" onPress={onClose} />
      </ButtonRow>
      <CrisisLine />
      <AppText variant="caption" color="textBody" align="center">
        {URGENT_CARE_ADVICE}
      </AppText>
    </CompletionView>
  );
}
