import { useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { useServices } from '../../../services/ServicesContext';
import {
  selectHasRequestedHealthAccess,
  selectHealthAccess,
  selectHealthReadStatus,
  selectLatestScore,
} from '../../../store/health/selectors';
import { describeAccessProblem } from '../accessProblems';

function getNoticeProps({ access, isStoreEmpty, storeName, settingsHint }) {
  const problem = describeAccessProblem(access, storeName);

  if (access === 'denied') {
    const message = `If Allow shows no prompt, switch access on by hand. ${settingsHint}`;
    return { tone: 'warning', title: problem.title, message, actionLabel: `Open ${storeName}` };
  }
  if (problem) {
    return { tone: 'warning', title: problem.title, message: problem.hint };
  }
  if (isStoreEmpty) {
    const message = `Check that Leeway may read each type below. ${settingsHint}`;
    return { tone: 'warning', title: `No data from ${storeName} yet`, message };
  }
  const message = `You choose what Leeway reads. ${settingsHint}`;
  return { tone: 'success', title: `Connected to ${storeName}`, message };
}

export function HealthStatusNotice({ onOpenSettings }) {
  const { storeName, settingsHint } = useServices().healthSource;
  const access = useSelector(selectHealthAccess);
  const hasRequestedAccess = useSelector(selectHasRequestedHealthAccess);
  const readStatus = useSelector(selectHealthReadStatus);
  const latestScore = useSelector(selectLatestScore);
  const isStoreEmpty = readStatus === 'succeeded' && latestScore === null;

  if (!hasRequestedAccess) {
    return null;
  }
  return (
    <Notice
      {...getNoticeProps({ access, isStoreEmpty, storeName, settingsHint })}
      onAction={onOpenSettings}
    />
  );
}
