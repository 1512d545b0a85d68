import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';
import { CoveredContext } from './useIsCovered';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function Announcer({ message }: { message: string }): null {
  useAnnouncement(message);
  return null;
}

function buildTree(message: string, isCovered = false): ReactElement {
  return (
    <CoveredContext value={isCovered}>
      <Announcer message={message} />
    </CoveredContext>
  );
}

beforeEach(() => announce.mockClear());

it('announces each new message once', () => {
  render(buildTree('Waiting'));
  screen.rerender(buildTree('Waiting'));
  screen.rerender(buildTree('Confirmed'));

  expect(announce.mock.calls).toEqual([['Waiting'], ['Confirmed']]);
});

it('announces only the latest message of a covered screen, once it is uncovered', () => {
  render(buildTree('Waiting', true));
  screen.rerender(buildTree('Confirmed', true));
  screen.rerender(buildTree('Confirmed'));

  expect(announce.mock.calls).toEqual([['Confirmed']]);
});
