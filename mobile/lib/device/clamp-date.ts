/** The date nearest to `date` within the inclusive bounds. All three are `YYYY-MM-DD`. */
export function clampDate(date: string, minDate?: string, maxDate?: string): string {
  if (minDate && date < minDate) return minDate;
  if (maxDate && date > maxDate) return maxDate;
  return date;
}
