import { buildCheckIn, buildSession } from '@leeway/server/tests/support/builders';
import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { PUBLIC_SCREENS, SCREENS_BY_STAGE } from '../../src/navigation/screens';
import {
  getNavigation,
  launchApp,
  launchSignedInApp,
  openTab,
  pressButton,
  pressControl,
} from '../support/app';
import { setStandardTextSize } from '../support/device';
import { createEmail } from '../support/members';
import { enterCode, openCodeEntry } from '../support/signInFlow';

const TODAY = '2026-01-05';
const PARAMS_BY_ROUTE_NAME = {
  Player: { classId: 'panic' },
  SeriesDetail: { seriesId: 'focus' },
  SeriesCompletion: { seriesId: 'focus' },
  PracticeDay: { date: TODAY },
  Document: { documentId: 'help' },
};

const isHostElement = ({ type }) => typeof type === 'string';

/** Pressable sets onClick on its host element. */
function isControl(element) {
  return isHostElement(element) && (element.props.onClick || element.type === 'TextInput');
}

function hasAccessibleAncestor({ parent }) {
  if (parent === null) return false;
  return (isHostElement(parent) && parent.props.accessible) || hasAccessibleAncestor(parent);
}

function getControlProblem(control) {
  const { accessibilityLabel, accessibilityRole } = control.props;
  if (!accessibilityLabel) return `a ${accessibilityRole} has no label`;
  if (!accessibilityRole && control.type !== 'TextInput')
    return `"${accessibilityLabel}" has no role`;
  // VoiceOver cannot focus an element inside an accessible one.
  if (hasAccessibleAncestor(control)) return `"${accessibilityLabel}" is nested`;
  return null;
}

/** Returns one message, prefixed by screenName, for each visible control that has a problem. */
function listControlProblems(screenName) {
  const controls = screen.UNSAFE_root.findAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  );
  const problems = controls.length > 0 ? controls.map(getControlProblem) : ['no control found'];
  return problems.filter(Boolean).map((problem) => `${screenName}: ${problem}`);
}

beforeAll(setStandardTextSize);

describe('a screen reader can reach and name every control', () => {
  test('from Welcome to Onboarding', async () => {
    await launchApp();
    const problems = listControlProblems('Welcome');

    await pressButton('Sign in');
    problems.push(...listControlProblems('EmailEntry'));
    await pressButton('Back');
    const code = await openCodeEntry(createEmail());
    problems.push(...listControlProblems('CodeEntry'));
    await enterCode(code);
    await pressControl('checkbox', 'Stress');
    problems.push(...listControlProblems('Onboarding'));

    expect(problems).toEqual([]);
  });

  test.each([
    ['a free member', false],
    ['a subscriber', true],
  ])('on every screen of %s', async (_description, isSubscriber) => {
    jest.setSystemTime(new Date(`${TODAY}T21:00Z`));
    await launchSignedInApp({
      isSubscriber,
      healthAnswer: 'Allow',
      checkIns: [buildCheckIn({ localDate: TODAY })],
      sessions: [buildSession({ classId: 'meeting', localDate: TODAY })],
    });
    const navigation = getNavigation();
    const problems = [];

    for (const tabName of ['Home', 'Explore', 'Series', 'Progress']) {
      await openTab(tabName);
      problems.push(...listControlProblems(tabName));
    }
    for (const routeName of Object.keys({ ...SCREENS_BY_STAGE.member, ...PUBLIC_SCREENS })) {
      await act(async () => navigation.navigate(routeName, PARAMS_BY_ROUTE_NAME[routeName]));
      problems.push(...listControlProblems(routeName));
      await act(async () => navigation.popTo('Tabs'));
    }

    expect(problems).toEqual([]);
  });
});
