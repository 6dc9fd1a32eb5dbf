import { fromWallClock } from './time';

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'])(
  'every clock time of a year in %s is read as JavaScript reads it, skipped and repeated ones too',
  (zone) => {
    setDeviceZone(zone);
    const clocks = Array.from({ length: 365 * 48 }, (_, step) =>
      new Date(Date.UTC(2026, 0, 1) + step * 1_800_000).toISOString().slice(0, 16),
    );
    expect(clocks.filter((clock) => fromWallClock(clock).pulledAt !== new Date(clock).toISOString())).toEqual([]);
  },
);
