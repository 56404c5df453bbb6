// Both run in the page.

/** Doubles all text but what the app keeps from growing on a phone. */
export const doubleTextSize = () => {
  const FIXED =
    ':not([role=tab] *, [aria-hidden=true], [aria-hidden=true] *, [role=timer])';
  const rules = [
    ...document.getElementById('react-native-stylesheet').sheet.cssRules,
  ];
  const doubled = rules.flatMap(({selectorText, style}) =>
    ['font-size', 'line-height']
      .filter(
        name => selectorText?.startsWith('.r-') && style[name].endsWith('px'),
      )
      .map(
        name =>
          `${selectorText}${FIXED} {${name}: ${parseFloat(style[name]) * 2}px}`,
      ),
  );
  document.head.append(
    Object.assign(document.createElement('style'), {
      textContent: doubled.join('\n'),
    }),
  );
};

/** Text or controls that stick out of the screen, and targets too small to tap. */
export const findLayoutFaults = () => {
  const root =
    document.querySelector('[role=dialog]') ?? document.querySelector('main');
  const CONTROLS =
    'input, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]';
  const canScroll = element =>
    Boolean(element) &&
    (getComputedStyle(element).overflowY === 'auto' ||
      canScroll(element.parentElement));
  return [...root.querySelectorAll(`${CONTROLS}, [dir=auto]`)]
    .filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    )
    .flatMap(element => {
      const {left, right, top, bottom, width, height} =
        element.getBoundingClientRect();
      const faults = {
        'sticks out sideways': left < -1 || right > window.innerWidth + 1,
        'is out of reach':
          (top < -1 || bottom > window.innerHeight + 1) && !canScroll(element),
        'is too small':
          element.matches(CONTROLS) && Math.min(width, height) < 44,
      };
      const name = element.ariaLabel ?? element.textContent;
      return Object.keys(faults)
        .filter(fault => faults[fault])
        .map(fault => `${name} ${fault}`);
    });
};
