import {DAY, MINUTE} from '../Constants';
import {isStatus} from '../rules/Entries';
import {chatIdOf, isChat, messageLine} from '../rules/Events';
import {excerpt} from '../rules/Highlights';
import {indexOfTerm} from '../rules/Keywords';
import {nameChat} from '../rules/Parts';
import {formatNumber, joinNotes} from './Counts';
import {HOLDING_LIMIT} from './Rules';
import {describeReturn} from './Verdicts';

// "Paid 25" is not in "Paid 250", nor in "Paid 25.90".
const repeats = (long, short) => {
  const at =
    long && short ? indexOfTerm(long, {folded: short, wholeWord: true}, 0) : -1;
  return at !== -1 && !/^[.,:]\d/.test(long.slice(at + short.length));
};

/** An entry's paragraphs, without a short text that a longer one repeats. */
export const bodyOf = ({text, bigText, lines, messages}) => {
  const isRepeated = [bigText, ...lines, ...messages.map(messageLine)].some(
    other => repeats(other, text),
  );
  return [!isRepeated && text, bigText, ...lines].filter(Boolean);
};

/** The heading of an event or entry in a list. */
export const titleOf = item =>
  isChat(item) ? nameChat(item) : (item.title ?? '');

export const nameThread = entry =>
  chatIdOf(entry) ? nameChat(entry) : entry.appLabel;

export const lastLineOf = entry =>
  joinNotes(
    !chatIdOf(entry) && entry.title,
    excerpt(entry)
      .map(part => part.text)
      .join(''),
  );

const NAME_LENGTH = 24;

/** A few words that tell an entry from its neighbours. */
export const nameEntry = entry => {
  const letters = Array.from(lastLineOf(entry) || entry.appLabel);
  const start = letters.slice(0, NAME_LENGTH).join('').trim();
  return letters.length > NAME_LENGTH ? `${start}…` : start;
};

const OLDEST_CREDIBLE = 365 * DAY;

/** An entry as lines of a transcript. */
export const transcribe = entry => {
  const {id, title, messages, listedAt} = entry;
  const said =
    messages.length > 0
      ? messages
      : [{sender: title, text: bodyOf(entry).join('\n')}];
  return said.map(({sender, text, sentAt}, i) => ({
    id: `${id} ${i}`,
    entry,
    sender,
    text,
    at:
      sentAt > listedAt - OLDEST_CREDIBLE
        ? Math.min(sentAt, listedAt)
        : listedAt,
    isLast: i === said.length - 1,
  }));
};

export const toPlainText = entry =>
  [
    entry.title,
    ...bodyOf(entry),
    ...entry.messages.map(messageLine),
    entry.subText,
    ...entry.earlierTexts,
  ]
    .filter(Boolean)
    .join('\n');

/** What is out of the ordinary about an entry, as `{icon, title, detail}`. `held` is from `listHeld`. */
export const listFacts = (entry, held, formats) =>
  [
    entry.isNotRemoved && {
      icon: 'error-outline',
      title: 'It could not be removed',
      detail: 'Android kept it in the shade. It is saved here all the same.',
    },
    entry.repeatCount > 1 && {
      icon: 'repeat',
      title: `${isStatus(entry) ? 'Updated' : 'Seen'} ${formatNumber(entry.repeatCount)} times`,
      detail: `First at ${formats.moment(entry.postedAt)}, last at ${formats.moment(entry.lastPostedAt)}`,
    },
    entry.hiddenAt - entry.listedAt > MINUTE && {
      icon: 'schedule',
      title: `Hidden at ${formats.moment(entry.hiddenAt)}`,
      detail: 'Until then it was in the shade.',
    },
    entry.isSweptUp && {
      icon: 'bolt',
      title: 'It came just as another was being hidden',
      detail: 'Android removed it too, so it is saved under that one’s reason.',
    },
    held && {
      icon: 'snooze',
      title: `It comes back ${describeReturn(held.returnsAt, formats)}`,
      detail: `${HOLDING_LIMIT}.`,
    },
    entry.isCut && {
      icon: 'content-cut',
      title: 'Shortened',
      detail: 'It was too long to keep in full.',
    },
  ].filter(Boolean);
