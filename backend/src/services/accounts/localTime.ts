/** Time zones are Node's alone, since a database server may know other names and older rules. */

/** `HH:mm` in an IANA zone, or nothing for a zone that Node does not know. */
export function localTime(timeZone: string, now: number): string | undefined {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }).format(now);
  } catch {
    return undefined;
  }
}
