const STEPS = { without: 1, free: -1 };
const LINKS = ['and', 'or', 'pause'];

/**
 * The terms that a "without" or a "free" rules out: the one beside it, and from there each next one
 * while `reaches(next, { list, link, step })`. `link` is the role of the word between, if any.
 */
export const findRuledOut = (terms, reaches) => {
  const ruledOut = new Set();
  terms.forEach(({ role }, from) => {
    const [step, list] = [STEPS[role], []];
    let link;
    for (let at = from + step; step && terms[at]; at += step) {
      const term = terms[at];
      // In 卵も牛乳も使わない a conjunction follows the last food too.
      const isLink = list.length > 0 ? LINKS.includes(term.role) : term.role === 'and';
      if (isLink) link = link === 'and' ? link : term.role;
      else if (term.role) break;
      else {
        // "With walnuts and gluten free" does have walnuts.
        const isAskedFor = step < 0 && terms[at - 1]?.role === 'with';
        if (list.length > 0 && (isAskedFor || !reaches(term, { list, link, step }))) break;
        list.push(term);
        link = undefined;
      }
    }
    for (const term of list) ruledOut.add(term);
  });
  return ruledOut;
};
