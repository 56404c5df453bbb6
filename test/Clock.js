const OFFSET = /GMT([+-])(\d\d):(\d\d)/;
const QUARTER_HOUR = 900000;
const formats = new Map();

const lookUpOffset = (timeZone, instant) => {
  if (!formats.has(timeZone)) {
    const options = {timeZone, timeZoneName: 'longOffset'};
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  const [, sign, hours = 0, minutes = 0] =
    OFFSET.exec(formats.get(timeZone).format(instant)) ?? [];
  return (sign === '-' ? -60000 : 60000) * (hours * 60 + Number(minutes));
};

/** A clock that reads `state.clockShift` ahead of `source`. */
export const createClock = (state, source, faults) => {
  let last = {};
  return {
    now: () => source() + state.clockShift,
    zone: () => state.zone,
    uses24Hours: () => {
      if (faults?.failing.has('clock.uses24Hours')) {
        throw new Error('clock.uses24Hours failed');
      }
      return state.uses24Hours;
    },
    // Intl is far slower than Android's look-up, so the last answer is kept.
    utcOffset: instant => {
      const {zone} = state;
      const quarter = Math.floor(instant / QUARTER_HOUR);
      if (last.zone !== zone || last.quarter !== quarter) {
        last = {zone, quarter, offset: lookUpOffset(zone, instant)};
      }
      return last.offset;
    },
  };
};
