/** Returns the wall-clock time as "2030-04-12T09:00", which date inputs and the API accept. */
export function convertToLocalTime(
  timestamp: string,
  timeZone: string,
): string {
  // Swedish dates are written as in ISO 8601.
  return new Date(timestamp)
    .toLocaleString('sv-SE', {
      dateStyle: 'short',
      timeStyle: 'short',
      timeZone,
    })
    .replace(' ', 'T');
}

/** Returns a name such as "Central Time". */
export function formatTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longGeneric',
  })
    .formatToParts()
    .find(part => part.type === 'timeZoneName')!.value;
}
