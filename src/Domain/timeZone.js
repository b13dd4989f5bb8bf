// Hermes's Date keeps the time zone that the process started in, while Intl asks the
// platform. After a change of zone, local time therefore comes from Intl.
const MILLISECONDS_PER_MINUTE = 60 * 1000;

const getDeviceTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

const launchTimeZone = getDeviceTimeZone();
let changedZoneFormat = null;

/** Call this when the app becomes active. */
export function refreshTimeZone() {
  const timeZone = getDeviceTimeZone();
  changedZoneFormat =
    timeZone === launchTimeZone
      ? null
      : new Intl.DateTimeFormat('en-US', {
          timeZone,
          year: 'numeric',
          month: 'numeric',
          day: 'numeric',
          hour: 'numeric',
          minute: 'numeric',
        });
}

function getUtcOffset(time) {
  if (changedZoneFormat === null) {
    return -new Date(time).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  }
  const text = changedZoneFormat.format(time);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // The phone's 24-hour setting can override the locale's 12-hour clock.
  const hourOfDay = /[AP]M/.test(text)
    ? (hour % 12) + (text.includes('PM') ? 12 : 0)
    : hour;
  return (
    Date.UTC(year, month - 1, day, hourOfDay, minute) -
    (time - (time % MILLISECONDS_PER_MINUTE))
  );
}

/** A wall time is the epoch time whose UTC fields are what the device's clock shows at `time`. */
export function convertToWallTime(time) {
  return time + getUtcOffset(time);
}

export function convertFromWallTime(wallTime) {
  const estimate = wallTime - getUtcOffset(wallTime);
  const time = wallTime - getUtcOffset(estimate);
  // A wall time that daylight saving skips maps to the time after the gap.
  return convertToWallTime(time) === wallTime ? time : Math.max(time, estimate);
}
