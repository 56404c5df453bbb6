import {matchCarried} from './Carried';
import {isSameMark, markOf, shorten} from './Hashes';
import {ANY_KEY} from './Ledgers';

const REMEMBERED_MESSAGES = 100;

// The event with just these messages. Its other texts speak of its last one.
const narrow = (event, messages) =>
  messages.at(-1) === event.messages.at(-1)
    ? {...event, messages}
    : {...event, messages, text: null, bigText: null, lines: []};

const pieceOf = (event, message) => {
  const piece = narrow(event, [message]);
  return message === event.messages.at(-1) || event.conversationTitle === null
    ? piece
    : {...piece, title: null};
};

// It is made of shortened marks, so that it tells no more of a text than they do.
const markPost = ({title}, carried) =>
  markOf(String(carried.map(each => shorten(each.mark))), title);

/** The News in a chat's post. */
export const readChat = (event, ledger, {isShowing, hold, isFound}) => {
  const {carried, older} = matchCarried(event, ledger);
  const incoming = carried.filter(each => !each.message.isOwn);
  const newest = incoming.at(-1);
  const postMark = newest.isTimed ? null : markPost(event, carried);
  const isRepeat = postMark !== null && isSameMark(ledger.postMark, postMark);
  const wasLive = ({known}) =>
    known.liveIn === event.key || known.liveIn === ANY_KEY;
  const stakes = incoming.filter(
    each =>
      isFound ||
      !each.known ||
      ((isShowing || hold || isRepeat) && wasLive(each)),
  );
  const mayRepeat = isRepeat && !hold && !isFound;
  const unsaved = stakes
    .filter(each => mayRepeat || !each.known?.isSaved)
    .map(each => each.message);
  const deciding = stakes.length > 0 ? stakes : [newest];
  const isStale = incoming.every(each => each.known);

  const ledgerAfter = ({isSaved}) => {
    const live = isSaved ? stakes : deciding;
    const items = carried.map(each => {
      const {known, message} = each;
      const isLive = live.includes(each);
      return {
        mark: each.mark,
        isTimed: each.isTimed,
        isSaved:
          (isSaved && (isLive || message.isOwn)) || Boolean(known?.isSaved),
        liveIn: isLive
          ? event.key
          : Boolean(known) && !wasLive(each) && known.liveIn,
      };
    });
    const room = Math.max(items.length, REMEMBERED_MESSAGES);
    return {
      postMark,
      storedAt: ledger.storedAt,
      items: older.concat(items).slice(-room),
    };
  };

  return {
    pieces: deciding.map(each => pieceOf(event, each.message)),
    unsaved: unsaved.length > 0 ? narrow(event, unsaved) : null,
    isStale,
    stays: isStale && isShowing && stakes.length > 0,
    mayRepeat,
    // One message alone may have been sent again. Several have only been reposted.
    mustRepeat:
      mayRepeat &&
      carried.length > 1 &&
      stakes.every(each => each.known?.isSaved),
    ledgerAfter,
  };
};
