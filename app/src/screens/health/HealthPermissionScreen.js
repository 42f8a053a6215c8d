import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { showErrorToast, showInfoToast } from '../../adapters/toast';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useServices } from '../../services/ServicesContext';
import { selectAccessStatus } from '../../store/entitlement/selectors';
import { selectHealthAccess } from '../../store/health/selectors';
import { healthPromptSkipped } from '../../store/health/slice';
import { requestHealthAccess } from '../../store/health/thunks';
import { describeAccessProblem } from './accessProblems';
import { HealthArtwork } from './components/HealthArtwork';
import { HealthDataList } from './components/HealthDataList';
import { HealthStatusNotice } from './components/HealthStatusNotice';
import { useOpenHealthSettings } from './useOpenHealthSettings';

/** Shown once after onboarding as HealthSetup, and later as HealthPermission to reconnect. */
export function HealthPermissionScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { storeName } = useServices().healthSource;
  const openHealthSettings = useOpenHealthSettings();
  const access = useSelector(selectHealthAccess);
  const isFreeMember = useSelector(selectAccessStatus) === 'none';
  const [isRequesting, setIsRequesting] = useState(false);
  const isSetup = route.name === 'HealthSetup';

  async function handleAllow() {
    setIsRequesting(true);
    try {
      const problem = describeAccessProblem(await dispatch(requestHealthAccess()), storeName);
      if (problem) {
        showInfoToast(problem.title);
      } else if (!isSetup && navigation.isFocused()) {
        navigation.goBack();
      }
    } catch {
      showErrorToast(`${storeName} didn’t respond. Please try again.`);
    } finally {
      setIsRequesting(false);
    }
  }

  function renderFooter() {
    if (!isRequesting && access === 'granted') {
      return <Button label={`Open ${storeName}`} onPress={openHealthSettings} />;
    }
    if (access === 'updateRequired') {
      return <Button label={`Get ${storeName}`} onPress={openHealthSettings} />;
    }
    return (
      <ButtonRow>
        {isSetup && (
          <Button
            label="Skip"
            variant="secondary"
            disabled={isRequesting}
            onPress={() => dispatch(healthPromptSkipped())}
          />
        )}
        <Button label="Allow" isLoading={isRequesting} onPress={handleAllow} />
      </ButtonRow>
    );
  }

  if (access === 'unavailable') {
    return (
      <Screen title="Health data" onBack={navigation.goBack}>
        <EmptyState icon={Unplug} {...describeAccessProblem(access, storeName)} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Health data"
      onBack={isSetup ? undefined : navigation.goBack}
      footer={renderFooter()}
    >
      {!isRequesting && <HealthStatusNotice onOpenSettings={openHealthSettings} />}
      {isSetup && <HealthArtwork />}
      <ScreenIntro title="Listen to your body">
        Your Mental Fitness score uses read-only access to {storeName}.
      </ScreenIntro>
      {isFreeMember && (
        <Notice
          icon={Lock}
          message="The score needs a Leeway Plus subscription. You can connect now or later."
        />
      )}
      <HealthDataList />
      <Notice
        tone="success"
        icon={ShieldCheck}
        title="It stays on this phone"
        message="Leeway never changes your health data, and never sends it to us or anyone else."
      />
    </Screen>
  );
}
