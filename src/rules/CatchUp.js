import {REASON} from '../Constants';
import {decide} from './Decision';

// A session that ran out keeps its end, so it can be asked about the past.
const unexpired = session => ({
  ...session,
  active: session.active || session.endsAt !== null,
});

// Quiet Hours are knowable only in today's time zone.
const verdictAt = (piece, now, {rules, marks, utcOffset}) => {
  const sessions = {
    focus: unexpired(rules.focus),
    pause: unexpired(rules.pause),
  };
  const verdict = decide(piece, {...rules, ...sessions}, {now, utcOffset});
  const isQuiet = verdict.cause.kind === REASON.QUIET_HOURS;
  return now < marks.rulesChangedAt || (isQuiet && now <= marks.zoneChangedAt)
    ? null
    : verdict;
};

/**
 * The verdict that a post found in the shade would have had on arrival. That is
 * knowable only if it came under today's rules and clock. Otherwise this is
 * null: it may have been let through.
 */
export const verdictOnArrival = (piece, past) => {
  const {postedAt} = piece;
  const {rulesChangedAt, futurePosts} = past.marks;
  const isKnowable =
    rulesChangedAt !== null &&
    postedAt > rulesChangedAt &&
    postedAt <= past.now &&
    !futurePosts.includes(postedAt);
  return isKnowable ? verdictAt(piece, postedAt, past) : null;
};

const cameAt = ({postedAt, messages}) =>
  Math.min(postedAt, messages[0]?.sentAt ?? postedAt);

/**
 * Whether a post found in the shade should not be there: it was hidden but not
 * removed, or it and each message not yet saved would have been hidden as it came.
 */
export const wasMissed = ({event, ledger, news: {pieces, unsaved}}, past) => {
  const wasHidden = !unsaved && event.postedAt <= ledger.storedAt;
  const cameUnderRule = piece =>
    verdictOnArrival(piece, past)?.isHidden &&
    (!unsaved?.messages.includes(piece.messages[0]) ||
      verdictAt(piece, cameAt(piece), past)?.isHidden);
  return wasHidden || pieces.every(cameUnderRule);
};
