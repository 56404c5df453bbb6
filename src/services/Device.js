/**
 * What the app needs from a phone. An entry point hands one Device to
 * `createStore`. Instants are epoch milliseconds. A call that the phone turns
 * down rejects with an error whose `code` names Android's exception.
 *
 * @typedef {object} Device
 * @property {Listener} listener
 * @property {Reminder} reminder
 * @property {Database} database
 * @property {KeyValue} keyValue
 * @property {Clock} clock
 * @property {Files} files
 * @property {System} system
 * @property {Lock} lock
 * @property {Errors} errors
 */

/**
 * @typedef {object} NotificationEvent
 * @property {string} key
 * @property {string} packageName
 * @property {string} appLabel
 * @property {number} postedAt
 * @property {?string} title
 * @property {?string} text
 * @property {?string} bigText
 * @property {?string} subText
 * @property {string[]} lines
 * @property {Message[]} messages Oldest first. A chat carries its earlier ones.
 * @property {?string} conversationId The shortcut's id.
 * @property {?string} conversationTitle A group chat's own name.
 * @property {?string} channelId
 * @property {?string} channelName
 * @property {?string} profile Null for the owner's main profile.
 * @property {?string} category `transport` for all that has a media session.
 * @property {?string} groupKey Null unless it belongs to a group.
 * @property {boolean} isGroupSummary
 * @property {boolean} isOngoing True for all that the user cannot clear.
 * @property {boolean} hasProgress
 * @property {boolean} isFullScreen
 * @property {boolean} isInsistent It rings until stopped, or uses alarm audio.
 * @property {boolean} overridesDnd Its channel may override Do Not Disturb.
 * @property {boolean} isRedacted Android withheld the text.
 */

/**
 * @typedef {object} Message
 * @property {?string} sender
 * @property {?string} text
 * @property {?number} sentAt
 * @property {boolean} isOwn The phone's owner wrote it.
 */

/**
 * Something that happened on the phone. Queuing one starts the headless task.
 *
 * @typedef {object} Signal
 * @property {string} type One of SIGNAL.
 * @property {number} at
 * @property {NotificationEvent} [event] With POSTED and REMOVED.
 * @property {string} [reason] With REMOVED: one of REMOVAL.
 * @property {number} [bootedAt] With BOOTED.
 * @property {number} [dueAt] With WOKEN.
 * @property {string} [packageName] With UNINSTALLED.
 */

/**
 * @typedef {object} Listener
 * @property {() => Promise<boolean>} isAccessGranted
 * @property {() => Promise<boolean>} isConnected
 * @property {() => Promise<void>} openAccessSettings
 * @property {() => Promise<void>} reconnect CONNECTED follows if it worked.
 * @property {() => Promise<{packageName: string, label: string, icon: ?string}[]>} getLaunchableApps
 *   Each icon is a base64 PNG.
 * @property {(limit: number) => Promise<Signal[]>} takeSignals
 *   Takes the oldest signals off the queue.
 * @property {(dueAt: number) => Promise<void>} wakeAt
 *   Queues WOKEN at that instant, a moment from now, if the process still lives.
 * @property {(groupKeys: ?string[]) => Promise<NotificationEvent[]>} getActiveNotifications
 *   What is showing: in these groups, or everything for null. Rejects while
 *   not connected, since an empty list would pass for an empty shade.
 * @property {(key: string, postedAt: number) => Promise<boolean>} cancelNotification
 *   False if this post still shows, as a summary with children does. It checks
 *   for a newer post first, but takes one that lands just after the check.
 * @property {(key: string, postedAt: number, duration: number) => Promise<boolean>} snoozeNotification
 *   The same, but Android posts it again after `duration` milliseconds.
 * @property {(from: number, until: ?number) => Promise<void>} muteSounds
 *   Between those instants, unless `unmuteSounds` or a disconnect comes first.
 * @property {() => Promise<void>} unmuteSounds
 *   Like `muteSounds`, does nothing while not connected.
 * @property {(duration: number) => Promise<void>} hushSounds
 *   A brief mute, apart from that one. Zero ends it.
 * @property {(key: string, postedAt: number, packageName: string, profile: ?string) => Promise<string>} openNotification
 *   Opens what that post would have opened, or else its app. One of OPENED.
 */

/**
 * @typedef {object} Reminder
 * @property {() => Promise<void>} askPermission A refusal resolves quietly.
 * @property {() => Promise<boolean>} isAllowed
 * @property {(endsAt: number) => Promise<void>} schedule
 *   Replaces the alarm. It queues ALARM even when posting is refused.
 * @property {() => Promise<void>} cancel Also removes a reminder that shows.
 * @property {(callback: () => void) => () => void} onOpened
 *   Reports a tap on the reminder, also the one that launched the app.
 */

/**
 * Runs SQL in call order, with `secure_delete` on. Values are strings, numbers
 * or null. Statements must suit SQLite 3.18, which Android 8 has.
 *
 * @typedef {object} Database
 * @property {(sql: string, values: Array) => Promise<object[]>} query
 * @property {(statements: {sql: string, rows: Array[]}[]) => Promise<void>} transact
 *   Runs each statement once for each row of values, all or nothing.
 * @property {() => Promise<void>} setAside Keeps the file, and begins an empty one.
 * @property {() => Promise<string[]>} listSetAside Their names, the latest first.
 * @property {(name: string, sql: string, values: Array) => Promise<object[]>} querySetAside
 * @property {() => Promise<void>} discardSetAside Deletes them all.
 */

/**
 * @typedef {object} KeyValue
 * @property {(keys: string[]) => Promise<Object<string, ?string>>} getMany
 * @property {(entries: Object<string, string>) => Promise<void>} setMany
 *   All or nothing.
 */

/**
 * @typedef {object} Clock
 * @property {() => number} now
 * @property {() => string} zone The time zone's IANA name.
 * @property {(instant: number) => number} utcOffset Milliseconds ahead of UTC.
 * @property {() => boolean} uses24Hours
 */

/**
 * The system's file picker.
 *
 * @typedef {object} Files
 * @property {(name: string, text: string) => Promise<boolean>} saveText
 *   False if the user backed out.
 * @property {(maxBytes: number) => Promise<?{text: ?string}>} openText
 *   Null if the user backed out. `text` is null for a file over `maxBytes`.
 */

/**
 * @typedef {object} System
 * @property {(callback: (isInFront: boolean) => void) => () => void} onForegroundChange
 * @property {(callback: () => void) => () => void} onClockChange
 *   The time, the time zone or the 12/24-hour setting was changed.
 * @property {(callback: () => void) => () => void} onBackPress
 *   While subscribed, Back does nothing else.
 * @property {(theme: string) => Promise<void>} setTheme
 *   One of THEME, for what Android draws: the time picker and system bars.
 * @property {(isRunning: boolean, endsAt: ?number) => Promise<void>} setFocusTile
 * @property {(packageName: string, channelId: ?string, conversationId: ?string) => Promise<void>} openNotificationSettings
 * @property {() => Promise<void>} openAppInfo Feltbell's own App info screen.
 * @property {() => Promise<void>} openBatterySettings
 * @property {(text: string) => Promise<void>} copyText
 */

/**
 * The phone's own screen lock.
 *
 * @typedef {object} Lock
 * @property {() => Promise<boolean>} hasScreenLock
 * @property {() => Promise<boolean>} unlock Asks for it. False unless it was given.
 * @property {(isBlank: boolean) => Promise<void>} blankRecents
 */

/**
 * @typedef {object} Errors
 * @property {(error: Error) => void} report
 *   Takes an error that only a fault in the code explains.
 */

/**
 * Props of the `TimePicker` that `App` is given. It is mounted while open.
 *
 * @typedef {object} TimePickerProps
 * @property {string} title
 * @property {number} minute Minutes since midnight.
 * @property {boolean} uses24Hours
 * @property {(minute: number) => void} onConfirm
 * @property {() => void} onCancel
 */
