import {createAnnouncer, MIN_ANNOUNCEMENT_INTERVAL_MS} from './announcer';

const CALM = {isUrgent: false};
const URGENT = {isUrgent: true};

let announced;
let announcer;

beforeEach(() => {
  jest.useFakeTimers();
  announced = [];
  announcer = createAnnouncer(text => announced.push(text));
  announcer.setPhrases(['Safe'], CALM);
});

it('announces the first state at once', () => {
  expect(announced).toEqual(['Safe']);
});

it('announces only the latest change, once the interval has passed', () => {
  announcer.setPhrases(['Clear road'], CALM);
  announcer.setPhrases(['Following close'], CALM);
  jest.advanceTimersByTime(MIN_ANNOUNCEMENT_INTERVAL_MS - 1);
  expect(announced).toEqual(['Safe']);

  jest.advanceTimersByTime(1);

  expect(announced).toEqual(['Safe', 'Following close']);
});

it('announces an urgent state without waiting', () => {
  announcer.setPhrases(['Closing fast'], URGENT);

  expect(announced).toEqual(['Safe', 'Closing fast']);
});

it('does not repeat an urgent state that flickers', () => {
  announcer.setPhrases(['Closing fast'], URGENT);
  announcer.setPhrases(['Following close'], CALM);
  announcer.setPhrases(['Closing fast'], URGENT);
  jest.runAllTimers();

  expect(announced).toEqual(['Safe', 'Closing fast']);
});

it('announces only the phrases that are new', () => {
  announcer.setPhrases(['Safe', 'Phone is hot'], CALM);
  jest.runAllTimers();

  expect(announced).toEqual(['Safe', 'Phone is hot']);
});

it('drops a pending change when disposed', () => {
  announcer.setPhrases(['Clear road'], CALM);
  announcer.dispose();
  jest.runAllTimers();

  expect(announced).toEqual(['Safe']);
});
