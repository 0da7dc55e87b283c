import { dayOf } from '@meal-planner/kitchen';
import { AppState } from 'react-native';
import { create } from 'zustand';

const TICK_MS = 10_000;

const readClock = () => {
  const now = new Date();
  return { now: now.getTime(), today: dayOf(now), zone: now.getTimezoneOffset() };
};

export const useClock = create(readClock);

export const useToday = () => useClock((clock) => clock.today);

export const currentDay = () => dayOf(new Date());

/** Follows midnight and a change of zone. Ticks fall on the clock's own tens, so midnight is one. */
export const watchClock = () => {
  let timer;
  const tick = () => {
    clearTimeout(timer);
    useClock.setState(readClock());
    timer = setTimeout(tick, TICK_MS - (Date.now() % TICK_MS));
  };
  tick();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};
