import {contentOf} from './Entries';
import {isSameMark, markOf, shorten} from './Hashes';
import {ANY_KEY} from './Ledgers';
import {groupBy} from './Lists';

const REMEMBERED_MESSAGES = 100;

// Of several alike, the post carries the latest.
const matchTimed = (carried, known) => {
  const unmatched = known.slice();
  const marks = unmatched.map(item => item.mark);
  const claim = mark => {
    const at = marks.lastIndexOf(mark);
    if (at === -1) {
      return null;
    }
    marks.splice(at, 1);
    return unmatched.splice(at, 1)[0];
  };
  const copies = groupBy(carried, message => message.mark);
  copies.forEach((alike, mark) =>
    alike
      .map(() => claim(mark) ?? claim(shorten(mark)))
      .filter(Boolean)
      .reverse()
      .forEach((item, i) => (alike[i].known = item)),
  );
  return unmatched;
};

// With no times to go by, a post must begin where the previous one ended.
const matchUntimed = (carried, previous) => {
  const start = previous.findIndex((first, from) =>
    previous
      .slice(from)
      .every((item, i) => isSameMark(item.mark, carried[i]?.mark)),
  );
  if (start !== -1) {
    previous.slice(start).forEach((item, i) => (carried[i].known = item));
  }
};

const isTimed = item => item.isTimed;
const isUntimed = item => !item.isTimed;

// The event with just these messages. Its other texts speak of its last one.
const narrow = (event, messages) =>
  messages[messages.length - 1] === event.messages[event.messages.length - 1]
    ? {...event, messages}
    : {...event, messages, text: null, bigText: null, lines: []};

const pieceOf = (event, message) => {
  const piece = narrow(event, [message]);
  const isLast = message === event.messages[event.messages.length - 1];
  return isLast || event.conversationTitle === null
    ? piece
    : {...piece, title: null};
};

/** The News in a chat's post. */
export const readChat = (event, ledger, {isShowing, hold, isFound}) => {
  const carried = event.messages
    .filter(message => !message.isOwn)
    .map(message => ({
      message,
      mark: markOf(message.text ?? '', message.sender, message.sentAt),
      isTimed: message.sentAt !== null,
      known: null,
    }));
  const older = matchTimed(
    carried.filter(isTimed),
    ledger.items.filter(isTimed),
  );
  matchUntimed(carried.filter(isUntimed), ledger.items.filter(isUntimed));

  const newest = carried[carried.length - 1];
  const postMark = newest.isTimed ? null : markOf(contentOf(event));
  const isRepeat = postMark !== null && isSameMark(ledger.postMark, postMark);
  const wasLive = ({known}) =>
    known.liveIn === event.key || known.liveIn === ANY_KEY;
  const stakes = carried.filter(
    each =>
      isFound ||
      !each.known ||
      ((isShowing || hold || isRepeat) && wasLive(each)),
  );
  const countsAgain = isRepeat && !hold && !isFound;
  const unsaved = stakes.filter(each => countsAgain || !each.known?.isSaved);
  const deciding = stakes.length > 0 ? stakes : [newest];
  const toPieces = list => list.map(each => pieceOf(event, each.message));

  return {
    pieces: toPieces(deciding),
    unsavedPieces: () => toPieces(unsaved),
    isStale: carried.every(each => each.known),
    mayRepeat: countsAgain,
    postMark: null,
    unsaved:
      unsaved.length > 0
        ? narrow(
            event,
            unsaved.map(each => each.message),
          )
        : null,
    ledgerAfter: ({isSaved}) => ({
      postMark,
      storedAt: ledger.storedAt,
      items: older
        .slice(Math.max(0, older.length + carried.length - REMEMBERED_MESSAGES))
        .concat(
          carried.map(each => {
            const isLive = (isSaved ? stakes : deciding).includes(each);
            return {
              mark: each.mark,
              isTimed: each.isTimed,
              isSaved: (isSaved && isLive) || Boolean(each.known?.isSaved),
              liveIn: isLive ? event.key : !wasLive(each) && each.known.liveIn,
            };
          }),
        ),
    }),
  };
};
