/** `HH:mm` to and from a picker's date. In UTC, so that no zone or clock change can shift it. */

export function dateAt(time: string): Date {
  return new Date(`2020-01-01T${time}:00Z`);
}

export function timeAt(date: Date): string {
  return date.toISOString().slice(11, 16);
}
