import {isSameMark, markOf, shorten} from './Hashes';

// Which of a post's messages its chat has carried before. Each `known` is set to
// its LedgerItem.

// Of several alike, the post carries the latest. Returns the items it has dropped.
const matchTimed = (carried, known) => {
  const marks = known.map(item => item.mark);
  carried.forEach((message, i) => {
    const exact = marks.lastIndexOf(message.mark);
    const at = exact === -1 ? marks.lastIndexOf(shorten(message.mark)) : exact;
    if (at !== -1) {
      marks[at] = 0;
      message.known = known[at];
      // Each one alike before it moves back to the earlier item.
      for (let before = 0; before < i; before += 1) {
        const other = carried[before];
        if (other.mark === message.mark) {
          [other.known, message.known] = [message.known, other.known];
        }
      }
    }
  });
  return known.filter((item, i) => marks[i] !== 0);
};

// Where each item stands among the carried, in order; null unless all do.
const findInOrder = (carried, items) => {
  let at = -1;
  const places = items.map(
    ({mark}) =>
      (at = carried.findIndex(
        (each, i) => i > at && isSameMark(mark, each.mark),
      )),
  );
  return places.includes(-1) ? null : places;
};

// With no times to go by, a post must begin where the previous one ended. A stored
// ledger that `hasGaps` lacks what was let through, so other messages may come between.
const matchUntimed = (carried, previous, hasGaps) =>
  previous.some((first, from) => {
    const overlap = previous.slice(from);
    const places = findInOrder(carried, overlap);
    const fits = places && (hasGaps || places.at(-1) === overlap.length - 1);
    if (fits) {
      overlap.forEach((item, i) => (carried[places[i]].known = item));
    }
    return fits;
  });

const isTimed = item => item.isTimed;
const isUntimed = item => !item.isTimed;

// Among messages with no times, the owner's keep their place but nothing else.
const OWN_MARK = markOf('');

/** The post's messages as `carried`, and the ledger's `older` items that it lacks. */
export const matchCarried = ({messages}, {items, hasGaps}) => {
  const needsPlaces = messages.some(
    each => !each.isOwn && each.sentAt === null,
  );
  const carried = messages
    .filter(message => needsPlaces || !message.isOwn)
    .map(message => ({
      message,
      mark: message.isOwn
        ? OWN_MARK
        : markOf(message.text ?? '', message.sender, message.sentAt),
      isTimed: !message.isOwn && message.sentAt !== null,
      known: null,
    }));
  matchUntimed(carried.filter(isUntimed), items.filter(isUntimed), hasGaps);
  return {
    carried,
    older: matchTimed(carried.filter(isTimed), items.filter(isTimed)),
  };
};
