import seedrandom from 'seedrandom';
import {MINUTE, SECOND} from '../../src/Constants';
import {messageLine} from '../../src/rules/Events';
import {APPS} from './Apps';
import {CHATS} from './Chats';
import {NOTICES} from './Notices';

const CHAT_SHARE = 0.6;
const [FEWEST_CARRIED, MOST_CARRIED] = [7, 25];
const SUMMARY_LINES = 7;

const slug = name => name.toLowerCase().replace(/\W+/g, '-');

// Keys as Android makes them.
const identify = ({app, profile = null}, tag, isGrouped) => {
  const owner = `${profile ?? 0}|${app.packageName}`;
  return {
    packageName: app.packageName,
    appLabel: app.label,
    profile,
    key: `${owner}|1|${tag}|10231`,
    groupKey: isGrouped ? `${owner}|g:all` : null,
  };
};

const channel = channelName => ({channelId: slug(channelName), channelName});

/**
 * The notifications of a busy phone, the same for the same seed. Six in ten are
 * chats that carry their last 7 to 25 messages, and grouped ones are followed by
 * a summary. Each function takes the time, and gives the posts' fields.
 * A chat `startsWith` that many earlier messages, and
 * `rewrite` can put another text in place of each sample one.
 */
export const createBusyPhone = ({
  seed,
  chatCount = CHATS.length,
  startsWith = FEWEST_CARRIED,
  rewrite = text => text,
}) => {
  const random = seedrandom(String(seed));
  const below = limit => Math.floor(random() * limit);
  const pick = list => list[below(list.length)];
  const favourFirst = list => list[Math.floor(random() ** 2 * list.length)];
  const summaries = new Map();
  let noticeCount = 0;

  const chats = Array.from({length: chatCount}, (_, i) => {
    const model = CHATS[i % CHATS.length];
    return {
      ...model,
      name: i < CHATS.length ? model.name : `${model.name} ${i}`,
      carries: FEWEST_CARRIED + below(MOST_CARRIED - FEWEST_CARRIED + 1),
      messages: [],
      count: 0,
      line: 0,
    };
  });

  const withSummary = (source, post, line) => {
    if (!post.groupKey) {
      return [post];
    }
    const known = summaries.get(post.groupKey) ?? [];
    const lines = (line ? [line, ...known] : known).slice(0, SUMMARY_LINES);
    summaries.set(post.groupKey, lines);
    const summary = {
      ...identify(source, 'summary', true),
      ...channel(post.channelName),
      title: post.appLabel,
      text: `${lines.length} new messages`,
      lines,
      isGroupSummary: true,
    };
    return [post, summary];
  };

  const add = (chat, message) => {
    chat.messages = [...chat.messages, message].slice(-chat.carries);
    chat.count = message.isOwn ? 0 : (chat.count % 99) + 1;
    return message;
  };

  const receive = (chat, now, text) => {
    chat.line = (chat.line + 1 + below(2)) % chat.lines.length;
    return add(chat, {
      sender: pick(chat.senders),
      text: text ?? rewrite(chat.lines[chat.line]),
      // Many apps give whole seconds. Those of one second are kept apart.
      sentAt: Math.max(
        now - (now % SECOND),
        chat.messages.at(-1)?.sentAt < now + SECOND
          ? chat.messages.at(-1).sentAt + 1
          : 0,
      ),
      isOwn: false,
    });
  };

  const postOf = chat => {
    const {name, senders, messages, count} = chat;
    const {sender, text} = messages.at(-1);
    const isGroup = senders.length > 1;
    const counted = count > 1 ? `${name} (${count} messages)` : name;
    return {
      ...identify(chat, slug(name), chat.app === APPS.chat),
      ...channel(isGroup ? 'Group chats' : 'Direct messages'),
      conversationId: `chat-${slug(name)}`,
      conversationTitle: isGroup ? name : null,
      category: 'msg',
      title: isGroup && sender ? `${counted}: ${sender}` : counted,
      text,
      messages,
    };
  };

  const inChat = change => (chat, now, text) => {
    for (let i = startsWith - chat.messages.length; i > 0; i -= 1) {
      receive(chat, now - i * MINUTE);
    }
    const message = change(chat, now, text);
    const line = message && !message.isOwn && messageLine(message);
    return chat.messages.length > 0
      ? withSummary(chat, postOf(chat), line)
      : [];
  };

  const say = inChat(receive);
  const repost = inChat(() => null);
  const reply = inChat((chat, now, text = rewrite('Sounds good')) =>
    add(chat, {sender: null, text, sentAt: now, isOwn: true}),
  );

  const notify = () => {
    const notice = favourFirst(NOTICES);
    const text = rewrite(pick(notice.texts));
    noticeCount += 1;
    const post = {
      ...identify(notice, noticeCount, notice.isGrouped),
      ...channel(notice.channelName),
      title: notice.title,
      text,
    };
    return withSummary(notice, post, `${notice.title}  ${text}`);
  };

  const next = now => {
    if (random() >= CHAT_SHARE) {
      return notify();
    }
    const act = [reply, repost][below(12)] ?? say;
    return act(favourFirst(chats), now);
  };

  return {chats, random, next, say, reply, repost, notify};
};
