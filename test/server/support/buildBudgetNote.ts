import { buildExtractedFact, buildMention } from '../../support/noteHelpers';

function buildBudgetMention(name, amountText) {
  return buildMention({
    name,
    passage: `${name} can spend ${amountText}`,
    facts: [buildExtractedFact({ amountText })],
  });
}

/** Options for `fileNote`: a note that states a budget for each name. */
export function buildBudgetNote(amountTextByName) {
  const mentions = Object.entries(amountTextByName).map(([name, amountText]) =>
    buildBudgetMention(name, amountText),
  );
  return {
    text: mentions.map(mention => mention.passage).join('. '),
    mentions,
  };
}
