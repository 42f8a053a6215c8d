import { isClassPlayable } from '@leeway/domain';
import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';

import { CalmNowOffer } from '../../components/CalmNowOffer';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { selectClassById } from '../../store/catalog/selectors';
import { selectAccessStatus } from '../../store/entitlement/selectors';
import { ClassPlayer } from './components/ClassPlayer';

const PROMPTS_BY_ACCESS_STATUS = {
  none: {
    icon: Lock,
    hint: 'This class is part of Leeway Plus.',
    actionLabel: 'Unlock this class',
  },
  unverified: {
    icon: WifiOff,
    hint: 'Go online for a moment so that Leeway can confirm your subscription.',
    actionLabel: 'Confirm subscription',
  },
};

/** A reminder can name a class that has since been withdrawn or locked, so both are checked here. */
export function PlayerScreen({ navigation, route }) {
  const { classId } = route.params;
  const videoClass = useSelector((state) => selectClassById(state, classId));
  const accessStatus = useSelector(selectAccessStatus);
  const isPublished = videoClass !== undefined && !videoClass.isWithdrawn;

  if (isPublished && isClassPlayable(videoClass, accessStatus === 'active')) {
    return <ClassPlayer key={classId} videoClass={videoClass} />;
  }

  function openPaywall() {
    navigation.replace('Paywall', { destination: { name: 'Player', params: { classId } } });
  }

  return (
    <Screen title="Class" onBack={() => navigation.goBack()}>
      <Card>
        {isPublished ? (
          <EmptyState
            {...PROMPTS_BY_ACCESS_STATUS[accessStatus]}
            title={videoClass.title}
            onAction={openPaywall}
          />
        ) : (
          <EmptyState
            icon={VideoOff}
            title="This class is no longer available"
            hint="There are plenty of others to try."
            actionLabel="Explore classes"
            onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        )}
        <CalmNowOffer />
      </Card>
    </Screen>
  );
}
