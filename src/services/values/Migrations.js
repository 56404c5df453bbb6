import {REASON} from '../../Constants';

// In order, from format 1. Each step maps the values whose shape it changes.
const STEPS = [
  {
    marks: ({historySeenAt, recapFrom, ...marks}) => {
      // History had already been purged by this reading, so it is safe to trust.
      const trustedAt = Math.max(historySeenAt, marks.rulesChangedAt ?? 0);
      const readUntil = reason =>
        Math.max(historySeenAt, (recapFrom[reason] ?? 0) - 1);
      return {
        ...marks,
        trust: {trustedAt, pendingAt: trustedAt},
        readUntil: Object.fromEntries(
          Object.values(REASON).map(reason => [reason, readUntil(reason)]),
        ),
      };
    },
  },
];

export const VALUES_FORMAT = STEPS.length + 1;

/** A value stored in this format, in today's. It is stored so at its next change. */
export const migrateValue = (name, value, format) =>
  STEPS.slice(format - 1).reduce(
    (current, step) => step[name]?.(current) ?? current,
    value,
  );
