import type { MethodParagraph } from '../MethodRow';

export const VALUE_METHOD: MethodParagraph[] = [
  {
    heading: 'Dealer retail',
    text: 'We start from what dealers across the US ask for this model, then adjust for model year, trim and mileage. That is the national value. Listings around your ZIP code move it up or down, and the closest count most.',
  },
  {
    heading: 'Likely range',
    text: 'The range is set to hold about 4 in 5 asking prices for a car like this. It is wider when dealers disagree or listings are few.',
  },
  {
    heading: 'Price check',
    text: 'Great, Good, Fair and High are our own ratings of where the asking price sits in that range. Far below it, we tell you to ask why.',
  },
  {
    heading: 'Trade-in and private sale',
    text: 'Trade-in is retail minus the usual gap between auction and retail prices. It is not an offer. We assume that a private sale lands halfway between trade-in and retail.',
  },
  {
    heading: "What we can't see",
    text: 'These are asking prices, not sale prices. Condition, options, accidents and title can change what this car is worth.',
  },
];
