export interface Formatters {
  /** At most two decimals, without trailing zeros. */
  formatNumber(value: number): string;
  /** Hour and minute in the current time zone. */
  formatTime(time: Date): string;
  formatDate(time: Date, options: Intl.DateTimeFormatOptions): string;
}

export function createFormatters(localeTag: string, uses24HourClock: boolean): Formatters {
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 2 });
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  // An Intl.DateTimeFormat keeps the time zone of its construction, so none is reused.
  return {
    formatNumber: (value) => numberFormat.format(value),
    formatTime: (time) =>
      time.toLocaleTimeString(localeTag, { hour: 'numeric', minute: '2-digit', hourCycle }),
    formatDate: (time, options) => new Intl.DateTimeFormat(localeTag, options).format(time),
  };
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. A fraction of a second rounds up. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
