import {findDisagreements} from './contract/Agreement';
import {findInteropFaults} from './contract/Interop';
import {findBrokenReferences} from './contract/References';
import {pathOf, readSources} from './contract/Sources';

const sources = readSources();

const findFaults = files => [
  ...findDisagreements(files),
  ...findInteropFaults(files),
  ...findBrokenReferences(files),
];

// For each file: what to replace, with what, and the fault that must be found.
const MISTAKES = {
  'device/Files.js': [
    [
      /FeltbellFiles/g,
      'FeltbellDocs',
      'module FeltbellDocs is only in JavaScript',
    ],
    [
      '.openText(',
      '.readText(',
      'method FeltbellFiles.readText/1 is only in JavaScript',
    ],
    [
      '.saveText(name, ',
      '.saveText(',
      'method FeltbellFiles.saveText/1 is only in JavaScript',
    ],
  ],
  'index.js': [
    ['FeltbellSignals', 'Signals', 'task Signals is only in JavaScript'],
  ],
  'app.json': [['Feltbell', 'Bell', 'component Bell is only in JavaScript']],
  'services/Device.js': [
    ['} bigText', '} body', 'event field body is only in JavaScript'],
  ],
  'Constants.js': [
    ["'noScreen'", "'none'", 'OPENED NO_SCREEN=none is only in JavaScript'],
  ],
  'SignalType.kt': [
    ['"booted"', '"boot"', 'SIGNAL BOOTED=boot is only in Kotlin'],
  ],
  'Event.kt': [
    ['"text" to content?.text,', '', 'event field text is only in JavaScript'],
  ],
  'ChatMessage.kt': [
    ['"sender"', '"from"', 'message field from is only in Kotlin'],
  ],
  'ShadeListener.kt': [
    ['"event"', '"post"', 'signal field post is only in Kotlin'],
    [
      'class ShadeListener',
      'class Ear',
      'manifest class .listener.ShadeListener is missing',
    ],
    [
      'signals.SignalType',
      'SignalType',
      'import com.feltbell.SignalType is missing',
    ],
  ],
  'SignalTask.kt': [
    ['"FeltbellSignals"', '"Signals"', 'task Signals is only in Kotlin'],
    [
      'Foreground = true',
      'Foreground = false',
      'the task cannot start while the app is open',
    ],
    [
      'react.ReactHost',
      'react.Host',
      'import com.facebook.react.Host is missing',
    ],
  ],
  'ClockModule.kt': [
    ['"FeltbellClock"', '"Clock"', 'module Clock is only in Kotlin'],
    [
      '"FeltbellClockChanged"',
      '"Tick"',
      'emitted event Tick is only in Kotlin',
    ],
    [
      'zone()',
      'zone(at: Double)',
      'method FeltbellClock.zone/1 is only in Kotlin',
    ],
    [
      '): Double',
      '): Long',
      'FeltbellClock.utcOffset returns a type that cannot cross',
    ],
  ],
  'ReminderModule.kt': [
    [
      '@ReactMethod\n    fun cancel',
      'fun cancel',
      'method FeltbellReminder.cancel/0 is only in JavaScript',
    ],
    [
      'endsAt: Double',
      'endsAt: Long',
      'FeltbellReminder.schedule takes a type that cannot cross',
    ],
    [
      /(endsAt: Double), (promise: Promise)/,
      '$2, $1',
      'FeltbellReminder.schedule must end with its only Promise',
    ],
    [
      /(fun cancel.*) \{/,
      '$1 = run {',
      'FeltbellReminder.cancel is asynchronous but returns a value',
    ],
    ['fun cancel', 'fun schedule', 'FeltbellReminder.schedule is overloaded'],
  ],
  'FeltbellPackage.kt': [
    ['::FilesModule', '::AppsModule', 'FeltbellFiles is not in the package'],
    [
      'isTurboModule = false',
      'isTurboModule = true',
      'the modules are declared as turbo modules',
    ],
  ],
  'MainApplication.kt': [
    [
      'Host.getDefaultReactHost',
      'Host.create',
      'import com.facebook.react.defaults.DefaultReactHost.create is missing',
    ],
  ],
  'main/AndroidManifest.xml': [
    ['ic_mark', 'ic_bell', 'resource drawable/ic_bell is missing'],
  ],
  'values/strings.xml': [
    ['"tile_off"', '"off"', 'resource string/tile_off is missing'],
  ],
  'values/colors.xml': [
    ['"surface"', '"ground"', 'resource color/surface is missing'],
  ],
};

test('JavaScript, Kotlin, the manifest and the resources agree', () => {
  expect(findFaults(sources)).toEqual([]);
});

describe.each(Object.entries(MISTAKES))('a mistake in %s', (name, mistakes) => {
  const file = pathOf(sources, name);

  test.each(mistakes.map(([from, to, fault]) => ({from, to, fault})))(
    'is found: $fault',
    ({from, to, fault}) => {
      const mistaken = {...sources, [file]: sources[file].replace(from, to)};
      expect(findFaults(mistaken)).toContain(fault);
    },
  );
});
