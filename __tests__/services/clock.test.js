import { createClock } from '../../services/clock';
import { mockAppState, setAppState } from './support/appStateMock';

let tickTimes;
let unsubscribe;

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-02-01T08:00:45Z') });
    mockAppState('active');
    const clock = createClock();
    tickTimes = [];
    unsubscribe = clock.onTick(() => tickTimes.push(clock.getNow().toISOString()));
});

afterEach(() => unsubscribe());

test('ticks at the start of each minute', () => {
    jest.advanceTimersByTime(80000);

    expect(tickTimes).toEqual(['2027-02-01T08:01:00.000Z', '2027-02-01T08:02:00.000Z']);
});

test('ticks on foreground without duplicating the next tick', () => {
    setAppState('background');
    setAppState('active');
    jest.advanceTimersByTime(20000);

    expect(tickTimes).toEqual(['2027-02-01T08:00:45.000Z', '2027-02-01T08:01:00.000Z']);
});

test('stops ticking after unsubscribing', () => {
    unsubscribe();

    setAppState('active');
    jest.advanceTimersByTime(80000);

    expect(tickTimes).toEqual([]);
});
