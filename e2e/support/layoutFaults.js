import axe from 'axe-core';

// Runs in the page, after scaling its text as a phone's large-text setting would.
const inspect = (textScale) => {
  const TARGET = 44;
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const nameOf = (element) => element.ariaLabel ?? element.innerText;
  const texts = shown('[dir="auto"]').filter((element) => element.innerText);

  for (const text of texts.filter(
    (element) => !element.dataset.scaled && !element.closest('[role="tab"]'),
  )) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.dataset.scaled = true;
    text.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
    text.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
  }

  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const isClipped = (text) => {
    const { left, right } = text.getBoundingClientRect();
    return (
      text.scrollWidth > text.clientWidth + 1 ||
      (!scrollsSideways(text) && (left < 0 || right > window.innerWidth + 1))
    );
  };
  const isSmall = ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < TARGET;
  const controls = shown(
    'button, input, textarea, [role="checkbox"], [role="radio"], [role="switch"], [role="tab"], [role="slider"]',
  );
  return [
    ...texts.filter(isClipped).map((text) => `clipped: ${nameOf(text)}`),
    ...texts
      .filter((text) => /\[missing|%\{/.test(text.innerText))
      .map((text) => `unworded: ${nameOf(text)}`),
    ...controls.filter(isSmall).map((control) => `small target: ${nameOf(control)}`),
  ];
};

/** What is clipped, unworded or too small to tap on the screen in view. */
export const findLayoutFaults = (page, textScale) => page.evaluate(inspect, textScale);

export const findAxeFaults = async (page) => {
  await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};
