import type { AvailabilityRule } from '@hearthcut/core/schemas/availability';

export const DEMO_TIME_ZONE = 'Europe/London';

function createRules(weekdays: number[], startHour: number, endHour: number): AvailabilityRule[] {
  return weekdays.map((weekday) => ({ weekday, startMin: startHour * 60, endMin: endHour * 60 }));
}

export const WORKING_HOURS = {
  everyDay: [
    ...createRules([1, 2, 4, 5], 9, 18),
    ...createRules([3], 9, 13),
    ...createRules([3], 15, 20),
    ...createRules([6, 0], 10, 17),
  ],
  weekdays: createRules([1, 2, 3, 4, 5], 9, 17.5),
  tuesdayToSaturday: createRules([2, 3, 4, 5, 6], 10, 19),
  early: createRules([1, 2, 3, 4, 5, 6], 7, 15),
  late: [...createRules([1, 2, 3, 4, 5], 12, 21), ...createRules([6, 0], 9, 17)],
  longWeekend: createRules([4, 5, 6, 0], 8.5, 18),
  allHours: createRules([0, 1, 2, 3, 4, 5, 6], 0, 24),
};
