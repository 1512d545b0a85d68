import '@/i18n';

import { act, render, screen } from '@testing-library/react-native';

import { recordServerTime } from '@/utils/serverClock';

import { Countdown } from './Countdown';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2020-01-01T00:00:00Z') });
  recordServerTime('2027-01-10T14:59:00Z');
  render(<Countdown target="2027-01-10T15:00:00Z" elapsedLabel="Drawing" />);
});

it("counts down on the server's clock when the phone's clock is wrong", () => {
  act(() => jest.advanceTimersByTime(18_000));

  expect(screen.getByRole('timer')).toHaveTextContent('00:42');
});

it('shows elapsedLabel once the target has passed', () => {
  act(() => jest.advanceTimersByTime(61_000));

  expect(screen.getByRole('timer')).toHaveTextContent('Drawing');
});
