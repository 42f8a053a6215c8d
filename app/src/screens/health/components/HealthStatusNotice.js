import { useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { useServices } from '../../../services/ServicesContext';
import { selectHealthAccess, selectLatestScore } from '../../../store/health/selectors';
import { describeAccessProblem } from '../accessProblems';

function getNoticeProps({ access, hasData, storeName, settingsHint }) {
  const problem = describeAccessProblem(access, storeName);
  const actionLabel = `Open ${storeName}`;

  if (access === 'denied') {
    const message = `If Allow shows no prompt, turn access on yourself. ${settingsHint}`;
    return { tone: 'warning', title: problem.title, message, actionLabel };
  }
  if (problem) {
    return { tone: 'warning', title: problem.title, message: problem.hint };
  }
  if (hasData) {
    const message = `You choose what Leeway reads. ${settingsHint}`;
    return { tone: 'success', title: `Connected to ${storeName}`, message };
  }
  const message = `Check that Leeway may read each type below. ${settingsHint}`;
  return { tone: 'warning', title: `No data from ${storeName} yet`, message };
}

export function HealthStatusNotice({ onOpenSettings }) {
  const { storeName, settingsHint } = useServices().healthSource;
  const access = useSelector(selectHealthAccess);
  const hasData = useSelector(selectLatestScore) !== null;

  if (access === 'notRequested' || access === 'skipped') {
    return null;
  }
  return (
    <Notice
      {...getNoticeProps({ access, hasData, storeName, settingsHint })}
      onAction={onOpenSettings}
    />
  );
}
